import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import { computeMoonPhase, getMoonBand } from '../../domain/astronomy/moonPhase';
import { findTimeZone } from '../../domain/time/timeZones';
import { toZonedDate } from '../../domain/time/zonedTime';
import { selectRecentObservation } from '../../domain/weather/weatherReports';
import { classifyWind } from '../../domain/wind';
import { useCurrentInstant } from '../../hooks/useCurrentInstant';
import { useLatestWeather } from '../../hooks/useLatestWeather';
import type { TodayLocation } from '../../hooks/useTodayLocation';
import { palette } from '../../theme';
import { ScrollContent } from '../common/ScrollContent';
import { PredictorSection } from '../predictor/PredictorSection';
import { LockedConditionsCards } from '../pro/LockedConditionsCards';
import { CurrentWeatherCard } from '../weather/CurrentWeatherCard';
import { TodayAstroCard } from './TodayAstroCard';

export function TodayConditions({
  location,
  notice,
}: {
  location: TodayLocation;
  notice: ReactNode;
}): ReactElement {
  const { clock } = useServiceContext();
  const now = useCurrentInstant();
  const weather = useLatestWeather(location, now);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const timeZone = findTimeZone(location, clock.getTimeZone());
  const observation = selectRecentObservation(weather.report, now);
  const observedConditions = {
    windDir: observation && classifyWind(observation),
    pressureTrend: observation?.pressureTrend ?? null,
    moonBand: getMoonBand(computeMoonPhase(toZonedDate(now, timeZone), timeZone)),
    spotId: location.spotId,
  };

  async function refreshConditions(): Promise<void> {
    setIsRefreshing(true);
    await weather.refreshWeather();
    setIsRefreshing(false);
  }

  return (
    <ScrollContent
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshConditions}
          tintColor={palette.primary}
          colors={[palette.primary]}
          progressBackgroundColor={palette.surfaceVariant}
        />
      }
    >
      {notice}
      <PredictorSection observedConditions={observedConditions}>
        <CurrentWeatherCard weather={weather} timeZone={timeZone} now={now} />
        <TodayAstroCard location={location} timeZone={timeZone} now={now} />
        <LockedConditionsCards />
      </PredictorSection>
    </ScrollContent>
  );
}
