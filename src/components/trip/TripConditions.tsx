import type { ReactElement } from 'react';
import { isTripInProgress } from '../../domain/trip/tripTimes';
import { useIsPro } from '../../hooks/storeHooks';
import { useWeatherPull } from '../../hooks/useWeatherPull';
import type { IsoInstant } from '../../types/entities';
import type { TripDetail } from '../../types/readModels';
import { AstroCard } from '../astro/AstroCard';
import { WeatherTimelineChart } from '../charts/WeatherTimelineChart';
import { SurfaceCard } from '../common/SurfaceCard';
import { LockedConditionsCards } from '../pro/LockedConditionsCards';

export function TripConditions({ detail, now }: { detail: TripDetail; now: IsoInstant }): ReactElement {
  const { trip, weather, weatherPoints, astro } = detail;
  const isPro = useIsPro();
  const { startPull } = useWeatherPull();
  const openEndAt = isTripInProgress(trip, now) ? now : trip.startAt;
  return (
    <>
      <AstroCard
        astro={astro}
        timeZone={trip.timeZone}
        markedSpan={{ start: trip.startAt, end: trip.endAt ?? openEndAt }}
      />
      {isPro && weatherPoints.length > 0 && !weather?.isOutdated && (
        <SurfaceCard title="Pressure and wind">
          <WeatherTimelineChart
            points={weatherPoints}
            timeZone={trip.timeZone}
            markerAt={trip.startAt}
            markerLabel="Start"
          />
        </SurfaceCard>
      )}
      <LockedConditionsCards onUpgraded={weather ? undefined : () => startPull(trip.id, trip)} />
    </>
  );
}
