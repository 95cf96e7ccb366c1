// Compares the SQL aggregates with a direct count over randomly generated journals.
import fc from 'fast-check';
import { createTestContext } from '../../../test/createTestContext';
import {
  createHarvestFixture,
  createSightingFixture,
  createSpotFixture,
  createTripFixture,
  createWeatherFixture,
  TEST_NOW,
} from '../../../test/fixtures';
import { createScopeFixture } from '../../../test/patternFixtures';
import { insertJournalRecords } from '../../db/insertJournalRecords';
import { ROWS_PER_PAGE } from '../../db/pagination';
import { computeMoonPhase, getMoonBand } from '../../domain/astronomy/moonPhase';
import { DAY_LENGTH_MS, HOUR_MS } from '../../domain/time/durations';
import { getSeasonStartYear } from '../../domain/time/seasons';
import { offsetInstant, toWallClock, toZonedDate } from '../../domain/time/zonedTime';
import { resolveTripWind } from '../../domain/wind';
import { PRESSURE_TRENDS, SUCCESS_RULES, WIND_DIRECTIONS } from '../../types/enums';
import { PATTERN_DIMENSIONS } from '../../types/patterns';
import {
  listGroupTripPage,
  loadBreakdown,
  loadHourlySightings,
  loadPatternTotals,
  loadTripPressures,
} from '../patternService';

const SPOTS = [createSpotFixture({ name: 'Ridge' }), createSpotFixture({ name: 'Creek' })];
const SPECIES_NAMES = ['Whitetail', 'Turkey'];

const createNullableArbitrary = values => fc.constantFrom(null, ...values);
const speciesArbitrary = fc.constantFrom(...SPECIES_NAMES);
const tacticsArbitrary = fc.subarray(['Buck', `Tink's "69": 100%`, 'Señuelo']);

const entryArbitrary = fc
  .record({
    dayOffset: fc.integer({ min: -300, max: 30 }),
    spotId: createNullableArbitrary(SPOTS.map(spot => spot.id)),
    targetSpecies: speciesArbitrary,
    windDir: fc.option(fc.constantFrom(...WIND_DIRECTIONS), { freq: 2 }),
    standType: createNullableArbitrary(['ladder', 'saddle']),
    method: createNullableArbitrary(['bow', 'rifle']),
    scents: tacticsArbitrary,
    calls: tacticsArbitrary,
    decoys: tacticsArbitrary,
    rattling: createNullableArbitrary([true, false]),
    weather: fc.option(
      fc.record({
        pressureHpa: createNullableArbitrary([1009.5, 1024]),
        pressureTrend: createNullableArbitrary(PRESSURE_TRENDS),
        windSpeedKph: createNullableArbitrary([0, 15]),
        windDirDeg: createNullableArbitrary([0, 200, 350]),
        isOutdated: fc.boolean(),
      }),
    ),
    sightings: fc.array(
      fc.record({ species: speciesArbitrary, count: fc.integer({ min: 1, max: 9 }), hourOffset: fc.nat(2) }),
      { maxLength: 3 },
    ),
    harvests: fc.array(fc.record({ species: speciesArbitrary }), { maxLength: 2 }),
  })
  .map(({ dayOffset, weather, sightings, harvests, ...tripFields }) => {
    const startAt = offsetInstant(TEST_NOW, dayOffset * DAY_LENGTH_MS);
    const trip = createTripFixture({ ...tripFields, startAt, endAt: offsetInstant(startAt, 3 * HOUR_MS) });
    return {
      trip,
      weather: weather && createWeatherFixture(trip, weather),
      sightings: sightings.map(({ hourOffset, ...fields }) =>
        createSightingFixture(trip, { ...fields, seenAt: offsetInstant(startAt, hourOffset * HOUR_MS) }),
      ),
      harvests: harvests.map(fields => createHarvestFixture(trip, fields)),
    };
  });

const scopeArbitrary = fc
  .record({
    species: createNullableArbitrary(SPECIES_NAMES),
    seasonStartYear: createNullableArbitrary([2025, 2026]),
    successRule: fc.constantFrom(...SUCCESS_RULES),
  })
  .map(createScopeFixture);

const getStartDate = trip => toZonedDate(trip.startAt, trip.timeZone);
const getValidWeather = ({ weather }) => (weather?.isOutdated ? null : weather);

function isInScope({ trip }, scope) {
  return (
    trip.startAt <= scope.now &&
    [null, trip.targetSpecies].includes(scope.species) &&
    [null, getSeasonStartYear(getStartDate(trip))].includes(scope.seasonStartYear)
  );
}

function countExpectedOutcomes(entries, { successRule }) {
  const successes = entries.filter(
    ({ trip, sightings, harvests }) =>
      harvests.length > 0 ||
      (successRule === 'harvestOrSighting' &&
        sightings.some(({ species }) => species === trip.targetSpecies)),
  );
  return { tripCount: entries.length, successCount: successes.length };
}

function listGroupKeys(entry, dimension) {
  const { trip } = entry;
  const weather = getValidWeather(entry);
  const valuesByDimension = {
    wind: [resolveTripWind(trip.windDir, weather)],
    moon: [getMoonBand(computeMoonPhase(getStartDate(trip), trip.timeZone))],
    pressureTrend: [weather?.pressureTrend ?? null],
    spot: [trip.spotId],
    standType: [trip.standType],
    method: [trip.method],
    tactic: [
      ...['scents', 'calls', 'decoys'].flatMap(column => trip[column].map(name => `${column}:${name}`)),
      trip.rattling === null ? null : `rattling:${Number(trip.rattling)}`,
    ],
  };
  return valuesByDimension[dimension].filter(value => value !== null).map(String);
}

/** Calls `checkJournal(context, scope, entries)` for each generated journal, with the entries in `scope`. */
async function assertForJournals(checkJournal) {
  const context = await createTestContext({ records: { spot: SPOTS } });
  const entriesArbitrary = fc.array(entryArbitrary, { maxLength: ROWS_PER_PAGE, size: 'max' });
  const property = fc.asyncProperty(entriesArbitrary, scopeArbitrary, async (entries, scope) => {
    await context.database.deleteFrom('trip').execute();
    await insertJournalRecords(context.database, {
      trip: entries.map(entry => entry.trip),
      weather: entries.flatMap(entry => entry.weather ?? []),
      sighting: entries.flatMap(entry => entry.sightings),
      harvest: entries.flatMap(entry => entry.harvests),
    });
    await checkJournal(
      context,
      scope,
      entries.filter(entry => isInScope(entry, scope)),
    );
  });
  await fc.assert(property, { numRuns: 30 });
}

it('counts the totals', () =>
  assertForJournals(async (context, scope, entries) => {
    expect(await loadPatternTotals(context, scope)).toMatchObject(countExpectedOutcomes(entries, scope));
  }));

describe.each(PATTERN_DIMENSIONS)('grouped by %s', dimension => {
  const listMembers = (entries, key) =>
    entries.filter(entry => listGroupKeys(entry, dimension).includes(key));

  it('counts each group and the unset trips', () =>
    assertForJournals(async (context, scope, entries) => {
      const expectedKeys = [...new Set(entries.flatMap(entry => listGroupKeys(entry, dimension)))];
      const expectedCounts = expectedKeys.map(key => [
        key,
        countExpectedOutcomes(listMembers(entries, key), scope),
      ]);

      const { groups, unsetTripCount } = await loadBreakdown(context, scope, dimension);

      const usedGroups = groups.filter(group => group.tripCount > 0);
      expect(new Map(usedGroups.map(({ key, label, ...counts }) => [key, counts]))).toEqual(
        new Map(expectedCounts),
      );
      expect(unsetTripCount).toBe(
        entries.filter(entry => listGroupKeys(entry, dimension).length === 0).length,
      );
    }));

  it("lists exactly each group's trips", () =>
    assertForJournals(async (context, scope, entries) => {
      for (const { key } of (await loadBreakdown(context, scope, dimension)).groups) {
        const { items } = await listGroupTripPage(context, scope, { dimension, key }, null);
        expect(new Set(items.map(item => item.trip.id))).toEqual(
          new Set(listMembers(entries, key).map(entry => entry.trip.id)),
        );
      }
    }));
});

it('counts the animals and trips of each hour', () =>
  assertForJournals(async (context, scope, entries) => {
    const sightings = entries
      .flatMap(entry => entry.sightings)
      .filter(({ species }) => [null, species].includes(scope.species));
    const expectedHours = Array.from({ length: 24 }, (_, hour) => {
      const matches = sightings.filter(
        ({ seenAt }) => toWallClock(seenAt, 'America/Chicago').getUTCHours() === hour,
      );
      const animalCount = matches.reduce((sum, { count }) => sum + count, 0);
      return { hour, animalCount, tripCount: new Set(matches.map(({ tripId }) => tripId)).size };
    });
    expect(await loadHourlySightings(context, scope)).toEqual(
      expectedHours.filter(({ tripCount }) => tripCount > 0),
    );
  }));

it('lists as many trips for an hour as it counts', () =>
  assertForJournals(async (context, scope) => {
    for (const { hour, tripCount } of await loadHourlySightings(context, scope)) {
      const { items } = await listGroupTripPage(
        context,
        scope,
        { dimension: 'hour', key: String(hour) },
        null,
      );
      expect(items).toHaveLength(tripCount);
    }
  }));

it('plots the trips with a valid pressure and counts the others', () =>
  assertForJournals(async (context, scope, entries) => {
    const expected = countExpectedOutcomes(
      entries.filter(entry => getValidWeather(entry)?.pressureHpa),
      scope,
    );
    const { points, unsetTripCount } = await loadTripPressures(context, scope);
    expect({
      tripCount: points.length,
      successCount: points.filter(point => point.isSuccess).length,
    }).toEqual(expected);
    expect(unsetTripCount).toBe(entries.length - expected.tripCount);
  }));
