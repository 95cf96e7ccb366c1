import { Observer, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';
import { computeAstro } from '..';
import { findTimeZone } from '../../time/timeZones';
import { offsetDate, toInstant } from '../../time/zonedTime';
import { findUpcomingPeriod } from '../solunarPeriods';

const DES_MOINES = { lat: 41.6, lon: -93.6, timeZone: 'America/Chicago' };
const SVALBARD = { lat: 78.2, lon: 15.6, timeZone: 'Europe/Oslo' };

const requestArbitrary = fc
  .record({
    dayIndex: fc.nat(25_000),
    lat: fc.integer({ min: -610, max: 610 }),
    lon: fc.integer({ min: -1500, max: 1500 }),
  })
  .map(({ dayIndex, lat, lon }) => ({
    date: offsetDate('1980-01-01', dayIndex),
    lat: lat / 10,
    lon: lon / 10,
  }))
  .map(request => ({ ...request, timeZone: findTimeZone(request, 'UTC') }));

const getCenterMs = ({ start, end }) => (Date.parse(start) + Date.parse(end)) / 2;
const getErrorSeconds = (actual, expected) => Math.abs(new Date(actual) - new Date(expected)) / 1000;

/** Returns astronomy-engine's first rise and first set of the local day, in time order. */
function findOracleCrossings(body, { date, lat, lon, timeZone }) {
  const [start, end] = [date, offsetDate(date, 1)].map(day => new Date(toInstant(day, '00:00', timeZone)));
  return [1, -1]
    .map(
      direction =>
        SearchRiseSet(body, new Observer(lat, lon, 0), direction, start, (end - start) / 86_400_000)?.date,
    )
    .filter(Boolean)
    .sort((first, second) => first - second);
}

function expectTimesWithin(actualTimes, expectedTimes, toleranceSeconds) {
  expect(actualTimes).toHaveLength(expectedTimes.length);
  actualTimes.forEach((time, index) =>
    expect(getErrorSeconds(time, expectedTimes[index])).toBeLessThan(toleranceSeconds),
  );
}

it('agrees with astronomy-engine on sunrise and sunset within 30 s', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      const { sunrise, sunset } = computeAstro(request);
      expectTimesWithin([sunrise, sunset].filter(Boolean).sort(), findOracleCrossings('Sun', request), 30);
    }),
  );
});

it('agrees with astronomy-engine on moonrise and moonset within 30 s', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      expectTimesWithin(
        computeAstro(request).minorWindows.map(getCenterMs),
        findOracleCrossings('Moon', request),
        30,
      );
    }),
  );
});

it('centres the majors on the upper and lower transits nearest local noon', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      const noon = new Date(toInstant(request.date, '12:00', request.timeZone));
      const observer = new Observer(request.lat, request.lon, 0);
      const expectedTimes = [0, 12].map(hourAngle => {
        const [previous, next] = [-1, 1].map(
          direction => SearchHourAngle('Moon', observer, hourAngle, noon, direction).time.date,
        );
        return noon - previous < next - noon ? previous : next;
      });
      expectTimesWithin(
        computeAstro(request).majorWindows.map(getCenterMs),
        expectedTimes.sort((first, second) => first - second),
        30,
      );
    }),
  );
});

it('returns two majors of two hours each', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      expect(computeAstro(request).majorWindows.map(({ start, end }) => getErrorSeconds(start, end))).toEqual(
        [7200, 7200],
      );
    }),
  );
});

it.each([
  ['2025-11-01', '07:47'],
  ['2025-11-02', '06:48'],
])('puts the sunrise of %s at %s across the end of daylight saving', (date, clockTime) => {
  expectTimesWithin(
    [computeAstro({ ...DES_MOINES, date }).sunrise],
    [toInstant(date, clockTime, DES_MOINES.timeZone)],
    120,
  );
});

it('returns one minor on a day without a moonrise', () => {
  const { minorWindows } = computeAstro({
    date: '2015-11-04',
    lat: 39,
    lon: -104,
    timeZone: 'America/Denver',
  });

  expectTimesWithin(minorWindows.map(getCenterMs), ['2015-11-04T13:26-07:00'], 120);
});

it('returns two majors on a day with one transit', () => {
  const { majorWindows } = computeAstro({ ...DES_MOINES, date: '2025-11-05' });

  const isNoonTransit = window => getErrorSeconds(getCenterMs(window), '2025-11-05T12:04-06:00') < 120;
  expect(majorWindows.map(isNoonTransit).sort()).toEqual([false, true]);
});

it('keeps the phase in [0, 1) before the epoch of its formula', () => {
  expect(computeAstro({ ...DES_MOINES, date: '1998-11-04' }).moonPhase).toBeCloseTo(0.5, 1);
});

it('returns a new moon under 2% illumination on 2024-04-08', () => {
  const { phaseName, illuminationPct } = computeAstro({ ...DES_MOINES, date: '2024-04-08' });

  expect(phaseName).toBe('New Moon');
  expect(illuminationPct).toBeLessThan(2);
});

it.each([
  ['2026-06-21', 'day'],
  ['2026-12-21', 'night'],
])('reports %s in Svalbard as polar %s', (date, polarState) => {
  expect(computeAstro({ ...SVALBARD, date })).toMatchObject({ sunrise: null, sunset: null, polarState });
});

it('rejects lat outside [-90, 90]', () => {
  expect(() => computeAstro({ ...DES_MOINES, lat: 91, date: '2026-01-01' })).toThrow(
    'lat must be in [-90, 90], received 91',
  );
});

it('prefers the solunar period under way to the next one', () => {
  const astro = computeAstro({ ...DES_MOINES, date: '2026-11-05' });
  const [firstMajor] = astro.majorWindows;

  expect(findUpcomingPeriod([astro], new Date(getCenterMs(firstMajor)).toISOString())).toEqual({
    ...firstMajor,
    kind: 'Major',
  });
});
