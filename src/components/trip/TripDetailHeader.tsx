import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatLocationName } from '../../domain/geography';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { formatTimeSpan, formatZonedDay } from '../../domain/time/timeLabels';
import { resolveTripWind } from '../../domain/wind';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { IsoInstant } from '../../types/entities';
import type { TripDetail } from '../../types/readModels';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import type { RecordPresentation } from '../fieldRecord/recordPresentation';
import { StandDiagram } from './StandDiagram';

interface Props {
  detail: TripDetail;
  records: RecordPresentation[];
  now: IsoInstant;
}

export const DIAGRAM_HEIGHT = 176;

export function TripDetailHeader({ detail: { trip, weather }, records, now }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const showOnMap = useShowOnMap();
  return (
    <View style={{ paddingTop: insets.top }}>
      <PressTarget
        aria-label="Show on the map"
        onPress={() => showOnMap(trip, trip.id)}
        style={styles.diagramArea}
      >
        <View style={styles.standPosition}>
          <StandDiagram
            trip={trip}
            records={records}
            windDir={resolveTripWind(trip.windDir, weather?.isOutdated ? null : weather)}
          />
        </View>
      </PressTarget>
      <AppText role="heading" variant="display">
        {formatLocationName(trip)}
      </AppText>
      <AppText color="onSurfaceVariant">
        {joinDetails([
          formatZonedDay(trip.startAt, trip.timeZone, now),
          formatTimeSpan(trip.startAt, trip.endAt, trip.timeZone),
          trip.targetSpecies,
          trip.method && capitalizeFirst(trip.method),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagramArea: { height: DIAGRAM_HEIGHT },
  standPosition: { position: 'absolute', left: '54%', top: 92 },
});
