import fc from 'fast-check';
import { findTimeZone } from '../../time/timeZones';
import { computeTimePreset } from '../timePresets';
import {
  getDefaultRecordTime,
  isTripInProgress,
  moveTripStart,
  resolveEndTime,
  resolveRecordTime,
  resolveStartTime,
} from '../tripTimes';

const toNovemberInstant = (day, clockTime) => `2026-11-0${day}T${clockTime}:00.000Z`;
const NIGHT_TRIP = {
  startAt: toNovemberInstant(5, '21:00'),
  endAt: toNovemberInstant(6, '03:00'),
  timeZone: 'UTC',
};
const MULTI_DAY_TRIP = { ...NIGHT_TRIP, endAt: toNovemberInstant(9, '12:00') };

describe('resolveRecordTime', () => {
  it.each([
    ['01:30', 6],
    ['22:00', 5],
    ['03:20', 6],
    ['20:30', 5],
  ])('dates %s on day %d of an overnight trip', (clockTime, expectedDay) => {
    expect(resolveRecordTime(NIGHT_TRIP, NIGHT_TRIP.startAt, clockTime)).toBe(
      toNovemberInstant(expectedDay, clockTime),
    );
  });

  it('keeps the chosen date inside a multi-day trip', () => {
    expect(resolveRecordTime(MULTI_DAY_TRIP, toNovemberInstant(7, '23:00'), '06:00')).toBe(
      toNovemberInstant(7, '06:00'),
    );
  });
});

describe('resolveEndTime', () => {
  it('moves an end after midnight to the next day', () => {
    expect(resolveEndTime(NIGHT_TRIP.startAt, toNovemberInstant(5, '23:00'), '03:00', 'UTC')).toBe(
      NIGHT_TRIP.endAt,
    );
  });

  it('does not turn an end just before the start into a 23-hour trip', () => {
    expect(resolveEndTime(toNovemberInstant(5, '06:00'), toNovemberInstant(5, '09:00'), '05:00', 'UTC')).toBe(
      toNovemberInstant(5, '05:00'),
    );
  });
});

it.each([
  ['21:00', 5],
  ['05:30', 6],
])('resolveStartTime at 02:30 on day 6 dates %s on day %d', (clockTime, expectedDay) => {
  const now = toNovemberInstant(6, '02:30');

  expect(resolveStartTime({ ...NIGHT_TRIP, startAt: now }, clockTime, now)).toBe(
    toNovemberInstant(expectedDay, clockTime),
  );
});

describe('moveTripStart', () => {
  it('keeps the end when the start moves back across midnight', () => {
    expect(
      moveTripStart({ ...NIGHT_TRIP, startAt: toNovemberInstant(6, '02:30') }, NIGHT_TRIP.startAt),
    ).toEqual(NIGHT_TRIP);
  });

  it('moves the end with the start date', () => {
    expect(moveTripStart(NIGHT_TRIP, toNovemberInstant(2, '21:00')).endAt).toBe(
      toNovemberInstant(3, '03:00'),
    );
  });

  it('keeps the end of a multi-day trip', () => {
    expect(moveTripStart(MULTI_DAY_TRIP, toNovemberInstant(4, '21:00')).endAt).toBe(MULTI_DAY_TRIP.endAt);
  });
});

it.each([
  [5, '20:59', false],
  [5, '21:00', true],
  [6, '13:00', true],
  [6, '13:01', false],
])('isTripInProgress on day %d at %s is %s', (day, clockTime, expected) => {
  expect(isTripInProgress({ ...NIGHT_TRIP, endAt: null }, toNovemberInstant(day, clockTime))).toBe(expected);
});

describe('getDefaultRecordTime', () => {
  it('is now during the trip', () => {
    expect(getDefaultRecordTime(NIGHT_TRIP, toNovemberInstant(6, '01:00'))).toBe(
      toNovemberInstant(6, '01:00'),
    );
  });

  it('is the start after the trip', () => {
    expect(getDefaultRecordTime(NIGHT_TRIP, toNovemberInstant(6, '09:00'))).toBe(NIGHT_TRIP.startAt);
  });
});

describe('computeTimePreset', () => {
  const computeWisconsinPreset = (name, now) =>
    computeTimePreset(name, now, { lat: 44.38, lon: -91.75 }, 'America/Chicago');

  it('returns an ordered span that is never in the future', () => {
    const nowArbitrary = fc
      .date({ min: new Date('2026-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
      .map(date => date.toISOString());
    const locationArbitrary = fc.record({
      lat: fc.integer({ min: -85, max: 85 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(
        fc.constantFrom('morning', 'evening'),
        nowArbitrary,
        locationArbitrary,
        (name, now, location) => {
          const { startAt, endAt } = computeTimePreset(name, now, location, findTimeZone(location, 'UTC'));
          return startAt <= endAt && endAt <= now;
        },
      ),
    );
  });

  it('spans the local sunrise in the morning', () => {
    expect(computeWisconsinPreset('morning', toNovemberInstant(5, '20:15'))).toEqual({
      label: 'This morning',
      startAt: toNovemberInstant(5, '12:05'),
      endAt: toNovemberInstant(5, '15:50'),
    });
  });

  it("is yesterday's evening before sunset", () => {
    expect(computeWisconsinPreset('evening', toNovemberInstant(5, '20:15'))).toMatchObject({
      label: 'Last evening',
      startAt: toNovemberInstant(4, '19:50'),
    });
  });

  it("is today's evening after sunset", () => {
    expect(computeWisconsinPreset('evening', toNovemberInstant(6, '02:00'))).toMatchObject({
      label: 'This evening',
      startAt: toNovemberInstant(5, '19:50'),
    });
  });
});
