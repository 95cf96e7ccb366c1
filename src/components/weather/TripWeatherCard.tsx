import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { formatZonedDay, formatZonedTime } from '../../domain/time/timeLabels';
import { describeWeatherFailure, WEATHER_UNAVAILABLE_TEXT } from '../../domain/weather/weatherLabels';
import { useAppSelector } from '../../hooks/storeHooks';
import { useWeatherPull } from '../../hooks/useWeatherPull';
import type { Trip, Weather } from '../../types/entities';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { NoticeBanner } from '../common/NoticeBanner';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';
import { WeatherReadings } from './WeatherReadings';
import { WeatherStatusRow } from './WeatherStatusRow';

function StoredReadings({ trip, weather }: { trip: Trip; weather: Weather }): ReactElement {
  const { observedAt, humidityPct } = weather;
  const footnote = joinDetails([
    humidityPct !== null && `${Math.round(humidityPct)}% humidity`,
    weather.isOutdated &&
      `Observed ${formatZonedDay(observedAt, trip.timeZone, trip.startAt)} at ${formatZonedTime(observedAt, trip.timeZone)}`,
  ]);
  return (
    <>
      <WeatherReadings observation={weather} windDir={trip.windDir} />
      {footnote !== '' && (
        <AppText variant="caption" color="caption">
          {footnote}
        </AppText>
      )}
    </>
  );
}

function SourceBadge({ weather }: { weather: Weather }): ReactElement {
  if (weather.isOutdated) return <TintedBadge icon="history" label="Out of date" color="primary" />;
  return (
    <TintedBadge
      label={capitalizeFirst(weather.source)}
      color={weather.source === 'auto' ? 'weather' : 'sign'}
    />
  );
}

export function TripWeatherCard({ trip, weather }: { trip: Trip; weather: Weather | null }): ReactElement {
  const navigation = useNavigation();
  const { canPull, startPull } = useWeatherPull();
  const { isPending = false, failureCode } = useAppSelector(state => state.weatherPulls[trip.id]) ?? {};
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const isManual = weather?.source === 'manual';
  const failureDescription = failureCode && describeWeatherFailure(failureCode);

  function retryPull(): void {
    setIsConfirmingReplace(false);
    startPull(trip.id, trip, { replacesManual: isManual });
  }

  function renderReadings(): ReactElement {
    if (weather) return <StoredReadings trip={trip} weather={weather} />;
    if (isPending)
      return (
        <WeatherStatusRow isBusy title="Getting the weather…" description="Your trip is already saved." />
      );
    return (
      <WeatherStatusRow
        title={canPull ? WEATHER_UNAVAILABLE_TEXT : 'No weather recorded'}
        description={failureDescription}
      />
    );
  }

  return (
    <>
      <SurfaceCard title="Weather" accessory={weather && <SourceBadge weather={weather} />}>
        {renderReadings()}

        {weather && failureCode !== undefined && (
          <NoticeBanner icon="cloud-off-outline" message={`Weather unavailable. ${failureDescription}`} />
        )}
        {(weather ? weather.isOutdated || (isManual && canPull) : !isPending) && (
          <HorizontalStack wraps>
            {!isManual && (
              <ActionButton
                variant="secondary"
                label="Enter weather"
                icon="pencil-outline"
                onPress={() => navigation.navigate('TripEditor', { tripId: trip.id, opensWeather: true })}
                style={styles.button}
              />
            )}
            {canPull && (
              <ActionButton
                variant="secondary"
                label={isManual ? 'Retry auto weather' : 'Retry'}
                icon="refresh"
                isBusy={isPending}
                onPress={isManual ? () => setIsConfirmingReplace(true) : retryPull}
                style={styles.button}
              />
            )}
          </HorizontalStack>
        )}
      </SurfaceCard>

      {isConfirmingReplace && (
        <ConfirmationSheet
          title="Replace your weather?"
          message="The values you entered will be replaced with the automatic reading for this trip's hour."
          confirmLabel="Replace"
          cancelLabel="Keep mine"
          onConfirm={retryPull}
          onCancel={() => setIsConfirmingReplace(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
