import type { Astro, IsoInstant, TimeWindow } from '../../types/entities';

export interface FeedingPeriod extends TimeWindow {
  kind: 'Major' | 'Minor';
}

export function listSolunarPeriods({ majorWindows, minorWindows }: Astro): FeedingPeriod[] {
  return [
    ...majorWindows.map(window => ({ ...window, kind: 'Major' as const })),
    ...minorWindows.map(window => ({ ...window, kind: 'Minor' as const })),
  ];
}

/** Returns the period under way at `now`, else the next one. */
export function findUpcomingPeriod(days: Astro[], now: IsoInstant): FeedingPeriod | null {
  const periods = days.flatMap(listSolunarPeriods).filter(period => period.end > now);
  return periods.sort((first, second) => Date.parse(first.start) - Date.parse(second.start))[0] ?? null;
}
