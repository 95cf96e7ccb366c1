import type { ReactElement } from 'react';
import { formatDurationMs } from '../../domain/time/timeLabels';
import { getElapsedMs } from '../../domain/time/zonedTime';
import { describeWeatherFailure } from '../../domain/weather/weatherLabels';
import { toWeatherObservation } from '../../domain/weather/weatherReports';
import { useIsPro } from '../../hooks/storeHooks';
import type { LatestWeatherState } from '../../hooks/useLatestWeather';
import type { IsoInstant } from '../../types/entities';
import { WeatherTimelineChart } from '../charts/WeatherTimelineChart';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { SurfaceCard } from '../common/SurfaceCard';
import { WeatherReadings } from './WeatherReadings';
import { WeatherStatusRow } from './WeatherStatusRow';

interface Props {
  weather: LatestWeatherState;
  timeZone: string;
  now: IsoInstant;
}

export function CurrentWeatherCard({ weather, timeZone, now }: Props): ReactElement {
  const isPro = useIsPro();
  const { report, failureCode, isFetching, refreshWeather } = weather;
  const canRetry = failureCode !== null && failureCode !== 'notConfigured';
  const hasTimeline = report?.points.some(point => point.time >= now);
  return (
    <SurfaceCard>
      {!report && failureCode === null && <WeatherStatusRow isBusy title="Getting the weather…" />}
      {!report && failureCode !== null && (
        <WeatherStatusRow
          title="Weather unavailable"
          description={`${describeWeatherFailure(failureCode)} Sun and moon times need no signal.`}
        />
      )}
      {report && <WeatherReadings observation={toWeatherObservation(report)} />}
      {report && isPro && hasTimeline && (
        <WeatherTimelineChart points={report.points} timeZone={timeZone} markerAt={now} markerLabel="Now" />
      )}
      {report && failureCode !== null && (
        <NoticeBanner
          icon="history"
          message={`${describeWeatherFailure(failureCode)} This reading is ${formatDurationMs(getElapsedMs(report.observedAt, now))} old.`}
        />
      )}
      {canRetry && (
        <ActionButton
          variant="secondary"
          label="Retry"
          icon="refresh"
          isBusy={isFetching}
          onPress={refreshWeather}
        />
      )}
    </SurfaceCard>
  );
}
