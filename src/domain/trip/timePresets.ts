import type { Coordinates, IsoInstant, LocalDate } from '../../types/entities';
import { computeAstro } from '../astronomy';
import { MINUTE_MS } from '../time/durations';
import { offsetDate, toInstant, toZonedDate } from '../time/zonedTime';

export const TIME_PRESET_NAMES = ['now', 'morning', 'evening'] as const;
export type TimePresetName = (typeof TIME_PRESET_NAMES)[number];

interface TimePreset {
  label: string;
  startAt: IsoInstant;
  endAt: IsoInstant | null;
}

const ROUNDING_MS = 5 * MINUTE_MS;

/** Offsets are minutes from the sun event. Today's window applies from `availableOffset`; before it, yesterday's. */
const SUN_WINDOWS = {
  morning: {
    event: 'sunrise',
    defaultClockTime: '06:30',
    startOffset: -45,
    endOffset: 180,
    availableOffset: -45,
    todayLabel: 'This morning',
    yesterdayLabel: 'Yesterday AM',
  },
  evening: {
    event: 'sunset',
    defaultClockTime: '18:00',
    startOffset: -180,
    endOffset: 30,
    availableOffset: 0,
    todayLabel: 'This evening',
    yesterdayLabel: 'Last evening',
  },
} as const;

/** Returns a span that is never after `now`. */
export function computeTimePreset(
  name: TimePresetName,
  now: IsoInstant,
  location: Coordinates | null,
  timeZone: string,
): TimePreset {
  if (name === 'now') return { label: 'Now', startAt: now, endAt: null };
  const window = SUN_WINDOWS[name];

  function findEventMs(date: LocalDate): number {
    const eventAt =
      location && computeAstro({ date, lat: location.lat, lon: location.lon, timeZone })[window.event];
    // At high latitudes the event can be absent, or the day's only sunset can be just after midnight.
    const isMorningEvent = eventAt !== null && eventAt < toInstant(date, '12:00', timeZone);
    const isUsable = eventAt !== null && isMorningEvent === (name === 'morning');
    return (
      Math.round(
        Date.parse(isUsable ? eventAt : toInstant(date, window.defaultClockTime, timeZone)) / ROUNDING_MS,
      ) * ROUNDING_MS
    );
  }

  const nowMs = Date.parse(now);
  const today = toZonedDate(now, timeZone);
  const todayEventMs = findEventMs(today);
  const isToday = todayEventMs + window.availableOffset * MINUTE_MS < nowMs;
  const eventMs = isToday ? todayEventMs : findEventMs(offsetDate(today, -1));
  return {
    label: isToday ? window.todayLabel : window.yesterdayLabel,
    startAt: new Date(eventMs + window.startOffset * MINUTE_MS).toISOString(),
    endAt: new Date(Math.min(nowMs, eventMs + window.endOffset * MINUTE_MS)).toISOString(),
  };
}
