import type { ReactElement } from 'react';
import { findUpcomingPeriod, type FeedingPeriod } from '../../domain/astronomy/solunarPeriods';
import { formatDurationMs, formatZonedTime } from '../../domain/time/timeLabels';
import { getElapsedMs, offsetDate, toZonedDate } from '../../domain/time/zonedTime';
import { useGetAstroQuery } from '../../store/tripEndpoints';
import type { Coordinates, IsoInstant } from '../../types/entities';
import { AstroCard } from '../astro/AstroCard';
import { QueryContent } from '../common/QueryContent';

interface Props {
  location: Coordinates;
  timeZone: string;
  now: IsoInstant;
}

function describePeriod({ kind, start, end }: FeedingPeriod, timeZone: string, now: IsoInstant): string {
  if (start <= now) return `${kind} period now, until ${formatZonedTime(end, timeZone)}`;
  return `${kind} period in ${formatDurationMs(getElapsedMs(now, start))}`;
}

export function TodayAstroCard({ location: { lat, lon }, timeZone, now }: Props): ReactElement {
  const date = toZonedDate(now, timeZone);
  const todayQuery = useGetAstroQuery({ lat, lon, timeZone, date });
  // A period of the previous day can run past midnight, and the next one can be tomorrow's.
  const { data: yesterday } = useGetAstroQuery({ lat, lon, timeZone, date: offsetDate(date, -1) });
  const { data: tomorrow } = useGetAstroQuery({ lat, lon, timeZone, date: offsetDate(date, 1) });
  const period = findUpcomingPeriod(
    [yesterday, todayQuery.data, tomorrow].filter(astro => astro !== undefined),
    now,
  );
  return (
    <QueryContent query={todayQuery}>
      {astro => (
        <AstroCard
          astro={astro}
          timeZone={timeZone}
          markedSpan={{ start: now, end: now }}
          periodNotice={period ? describePeriod(period, timeZone, now) : undefined}
        />
      )}
    </QueryContent>
  );
}
