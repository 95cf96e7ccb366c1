import fc from 'fast-check';
import { getSeasonStartYear } from '../seasons';
import { formatDurationMs, formatTimeSpan } from '../timeLabels';
import { findTimeZone, isSupportedTimeZone } from '../timeZones';
import { toInstant, toZonedClockTime, toZonedDate } from '../zonedTime';

const TIME_ZONES = [
  'America/Denver',
  'America/St_Johns',
  'Europe/Berlin',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
];

it('preserves the wall clock through toInstant', () => {
  const dateArbitrary = fc.date({
    min: new Date('1950-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dateArbitrary, fc.constantFrom(...TIME_ZONES), (date, timeZone) => {
      const readWallClock = instant => [toZonedDate(instant, timeZone), toZonedClockTime(instant, timeZone)];
      const wallClock = readWallClock(date.toISOString());
      expect(readWallClock(toInstant(...wallClock, timeZone))).toEqual(wallClock);
    }),
  );
});

it('moves a time skipped by daylight saving forward', () => {
  expect(toInstant('2026-03-08', '02:30', 'America/Chicago')).toBe('2026-03-08T08:30:00.000Z');
});

it('resolves a repeated time to its first occurrence', () => {
  expect(toInstant('2026-11-01', '01:30', 'America/Chicago')).toBe('2026-11-01T06:30:00.000Z');
});

it('finds the time zone of the coordinates, not of the device', () => {
  expect(findTimeZone({ lat: 39.74, lon: -104.99 }, 'America/New_York')).toBe('America/Denver');
});

it('reports a time zone that Intl rejects', () => {
  expect(isSupportedTimeZone('Not/AZone')).toBe(false);
});

it.each([
  ['2026-06-30', 2025],
  ['2026-07-01', 2026],
  ['2027-01-08', 2026],
])('puts %s in the season of %d', (date, expectedYear) => {
  expect(getSeasonStartYear(date)).toBe(expectedYear);
});

it.each([
  ['2026-11-07T06:00Z', null, '6:00 AM'],
  ['2026-11-07T06:00Z', '2026-11-07T10:30Z', '6:00–10:30 AM'],
  ['2026-11-07T21:00Z', '2026-11-08T03:00Z', '9:00 PM–3:00 AM'],
  ['2026-11-07T06:00Z', '2026-11-09T16:00Z', '6:00 AM–Nov 9, 4:00 PM'],
])('formats the span from %s to %s', (start, end, expectedText) => {
  expect(formatTimeSpan(start, end, 'UTC')).toBe(expectedText);
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [198, '3 h 18 min'],
  [6000, '4 days'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatDurationMs(minutes * 60_000)).toBe(expectedText);
});
