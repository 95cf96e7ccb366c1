import { tzOffset } from '@date-fns/tz';
import type { IsoInstant, LocalDate } from '../../types/entities';
import { DAY_LENGTH_MS, MINUTE_MS } from './durations';

function getOffsetMs(timeMs: number, timeZone: string): number {
  return Math.round(tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS);
}

/** Returns a Date whose UTC fields equal the wall clock in `timeZone`, so the device's zone has no effect. */
export function toWallClock(instant: IsoInstant, timeZone: string): Date {
  const timeMs = Date.parse(instant);
  return new Date(timeMs + getOffsetMs(timeMs, timeZone));
}

export function toZonedDate(instant: IsoInstant, timeZone: string): LocalDate {
  return toWallClock(instant, timeZone).toISOString().slice(0, 10);
}

/** Returns HH:mm. */
export function toZonedClockTime(instant: IsoInstant, timeZone: string): string {
  return toWallClock(instant, timeZone).toISOString().slice(11, 16);
}

/**
 * Returns the instant at which the wall clock in `timeZone` shows `date` and `clockTime` (HH:mm).
 * At a daylight-saving transition, a repeated time resolves to its first occurrence and a skipped time moves forward.
 */
export function toInstant(date: LocalDate, clockTime: string, timeZone: string): IsoInstant {
  const wallClockMs = Date.parse(`${date}T${clockTime}:00Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_LENGTH_MS, timeZone);
  const offsetMs = getOffsetMs(wallClockMs - earlierOffsetMs, timeZone);
  const isSkipped =
    offsetMs !== earlierOffsetMs && getOffsetMs(wallClockMs - offsetMs, timeZone) !== offsetMs;
  return new Date(wallClockMs - (isSkipped ? earlierOffsetMs : offsetMs)).toISOString();
}

export function offsetInstant(instant: IsoInstant, offsetMs: number): IsoInstant {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

export function offsetDate(date: LocalDate, dayCount: number): LocalDate {
  return offsetInstant(`${date}T00:00:00Z`, dayCount * DAY_LENGTH_MS).slice(0, 10);
}

export function getElapsedMs(start: IsoInstant, end: IsoInstant): number {
  return Date.parse(end) - Date.parse(start);
}

/** Record times have minute precision, as the pickers do. */
export function truncateToMinute(date: Date): IsoInstant {
  return new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
}

export function getDayDifference(fromDate: LocalDate, toDate: LocalDate): number {
  return getElapsedMs(fromDate, toDate) / DAY_LENGTH_MS;
}

/** Returns the instant that has the clock time of `instant` in `sourceZone`, `dayCount` days later in `targetZone`. */
export function moveWallClock(
  instant: IsoInstant,
  sourceZone: string,
  targetZone: string,
  dayCount = 0,
): IsoInstant {
  return toInstant(
    offsetDate(toZonedDate(instant, sourceZone), dayCount),
    toZonedClockTime(instant, sourceZone),
    targetZone,
  );
}
