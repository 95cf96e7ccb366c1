import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { measureDistanceMeters } from '../../domain/geography';
import { resolveTripWind } from '../../domain/wind';
import { useFindTripDetailQuery } from '../../store/tripEndpoints';
import { MoonPhaseDisc } from '../artwork/MoonPhaseDisc';
import { AppText } from '../common/AppText';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { StandDiagram } from '../trip/StandDiagram';
import { WeatherReadings } from '../weather/WeatherReadings';
import type { RecordPresentation } from './recordPresentation';

/** The record's pin against the stand and the wind, and the trip's conditions. */
export function RecordTripContext({
  record,
  tripId,
}: {
  record: RecordPresentation;
  tripId: string;
}): ReactNode {
  const { data: detail } = useFindTripDetailQuery(tripId);
  if (!detail) return null;
  const { trip, astro } = detail;
  const weather = detail.weather?.isOutdated ? null : detail.weather;
  return (
    <>
      {record.pin && measureDistanceMeters(trip, record.pin) > 0 && (
        <SurfaceCard style={styles.diagramCard}>
          <View>
            <StandDiagram trip={trip} records={[record]} windDir={resolveTripWind(trip.windDir, weather)} />
          </View>
        </SurfaceCard>
      )}
      <SurfaceCard title="Conditions">
        {weather && <WeatherReadings observation={weather} windDir={trip.windDir} />}
        <HorizontalStack>
          <MoonPhaseDisc moonPhase={astro.moonPhase} size={20} />
          <AppText color="onSurfaceVariant">{astro.phaseName}</AppText>
        </HorizontalStack>
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  diagramCard: { height: 200, alignItems: 'center', justifyContent: 'center' },
});
