import type { LocalDate } from '../../types/entities';

const SEASON_START_MONTH = 7;

/** A season runs from 1 July to 30 June, and is identified by the year in which it starts. */
export function getSeasonStartYear(date: LocalDate): number {
  const year = Number(date.slice(0, 4));
  return Number(date.slice(5, 7)) >= SEASON_START_MONTH ? year : year - 1;
}

/** Returns "2026–27". */
export function formatSeasonYears(startYear: number): string {
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}
