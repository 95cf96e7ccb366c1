import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { IsoInstant, LocalDate } from '../../types/entities';
import { formatCountedNoun } from '../text';
import { DAY_LENGTH_MS, MINUTE_MS } from './durations';
import { getElapsedMs, toWallClock, toZonedDate } from './zonedTime';

/** `pattern` is a date-fns format string. */
export function formatCalendarDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns "Thu, Nov 5", with the year when it differs from the year of `now`. */
export function formatZonedDay(instant: IsoInstant, timeZone: string, now: IsoInstant): string {
  const date = toZonedDate(instant, timeZone);
  const isCurrentYear = date.slice(0, 4) === toZonedDate(now, timeZone).slice(0, 4);
  return formatCalendarDate(date, isCurrentYear ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

/** Returns "2:15 PM". */
export function formatZonedTime(instant: IsoInstant, timeZone: string): string {
  const wallClock = toWallClock(instant, timeZone);
  const hour = wallClock.getUTCHours();
  return `${hour % 12 || 12}:${String(wallClock.getUTCMinutes()).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns "6:00–10:30 AM", "9:00 PM–3:00 AM", or "6:00 AM–Nov 9, 4:00 PM" for a span of a day or more. */
export function formatTimeSpan(start: IsoInstant, end: IsoInstant | null, timeZone: string): string {
  const startLabel = formatZonedTime(start, timeZone);
  if (end === null) return startLabel;
  const endLabel = formatZonedTime(end, timeZone);
  const durationMs = getElapsedMs(start, end);
  if (durationMs >= DAY_LENGTH_MS) {
    return `${startLabel}–${formatCalendarDate(toZonedDate(end, timeZone), 'MMM d')}, ${endLabel}`;
  }
  const isSameHalfDay = startLabel.endsWith(endLabel.slice(-2)) && durationMs < DAY_LENGTH_MS / 2;
  return `${isSameHalfDay ? startLabel.slice(0, -3) : startLabel}–${endLabel}`;
}

/** Returns "45 min", "3 h 18 min", or "4 days" from 48 hours. */
export function formatDurationMs(durationMs: number): string {
  if (durationMs >= 2 * DAY_LENGTH_MS)
    return formatCountedNoun(Math.floor(durationMs / DAY_LENGTH_MS), 'day');
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
