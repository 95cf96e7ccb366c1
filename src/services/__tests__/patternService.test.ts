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
import { deleteSpot } from '../../db/spotRepository';
import { HOUR_MS } from '../../domain/time/durations';
import { offsetInstant } from '../../domain/time/zonedTime';
import { deleteFieldRecord, saveSighting } from '../fieldRecordService';
import { loadBreakdown, loadHourlySightings, loadPatternTotals, loadTripPressures } from '../patternService';
import { deleteTripWithRecords, setTripEnd } from '../tripService';

const SCOPE = createScopeFixture();
const trip = createTripFixture();
const sighting = createSightingFixture(trip);

function createTripAtHourOffset(hourOffset) {
  return createTripFixture({ startAt: offsetInstant(TEST_NOW, hourOffset * HOUR_MS) });
}

async function loadTotalsOf(records, scope = SCOPE) {
  return loadPatternTotals(await createTestContext({ records }), scope);
}

async function loadTripCountsByLabel(context, dimension) {
  const { groups } = await loadBreakdown(context, SCOPE, dimension);
  return Object.fromEntries(
    groups.filter(group => group.tripCount > 0).map(group => [group.label, group.tripCount]),
  );
}

describe('success rule', () => {
  it('counts trips with 2, 1 and 0 harvests as 2 successes of 3 trips', async () => {
    const trips = [createTripFixture(), createTripFixture(), createTripFixture()];
    const harvests = [trips[0], trips[0], trips[1]].map(owner => createHarvestFixture(owner));
    expect(await loadTotalsOf({ trip: trips, harvest: harvests })).toMatchObject({
      successCount: 2,
      tripCount: 3,
    });
  });

  it.each([
    ['Whitetail', 'harvestOrSighting', 1],
    ['whitetail', 'harvestOrSighting', 1],
    ['Coyote', 'harvestOrSighting', 0],
    ['Whitetail', 'harvestOnly', 0],
  ])(
    'with a %s sighting on a Whitetail trip, %s gives successCount %i',
    async (species, successRule, successCount) => {
      const records = { trip: [trip], sighting: [{ ...sighting, species }] };
      expect(await loadTotalsOf(records, createScopeFixture({ successRule }))).toMatchObject({
        successCount,
      });
    },
  );

  it('counts a harvest of another species as a success', async () => {
    const harvest = createHarvestFixture(trip, { species: 'Coyote', animalClass: 'unknown' });
    expect(await loadTotalsOf({ trip: [trip], harvest: [harvest] })).toMatchObject({ successCount: 1 });
  });
});

describe('counted trips', () => {
  const tripInProgress = createTripAtHourOffset(-1);

  it('excludes a future trip', async () => {
    expect(await loadTotalsOf({ trip: [createTripAtHourOffset(1)] })).toMatchObject({
      tripCount: 0,
      pendingTripCount: 0,
    });
  });

  it('counts the trip in progress as pending', async () => {
    expect(await loadTotalsOf({ trip: [tripInProgress] })).toMatchObject({
      tripCount: 0,
      pendingTripCount: 1,
    });
  });

  it('counts only the latest of two open trips as pending', async () => {
    const records = { trip: [tripInProgress, createTripAtHourOffset(-8)] };
    expect(await loadTotalsOf(records)).toMatchObject({ tripCount: 1, pendingTripCount: 1 });
  });

  it('includes the trip in progress once it succeeds', async () => {
    const records = { trip: [tripInProgress], sighting: [createSightingFixture(tripInProgress)] };
    expect(await loadTotalsOf(records)).toEqual({ tripCount: 1, successCount: 1, pendingTripCount: 0 });
  });

  it('includes the trip in progress once it ends', async () => {
    const context = await createTestContext({ records: { trip: [tripInProgress] } });
    await setTripEnd(context, tripInProgress.id, context.scenario.now);
    expect(await loadPatternTotals(context, SCOPE)).toEqual({
      tripCount: 1,
      successCount: 0,
      pendingTripCount: 0,
    });
  });
});

describe('groups', () => {
  it("prefers the hunter's windDir to the measured wind", async () => {
    const weather = createWeatherFixture(trip, { windDirDeg: 180 });
    const context = await createTestContext({
      records: { trip: [{ ...trip, windDir: 'N' }], weather: [weather] },
    });
    expect(await loadTripCountsByLabel(context, 'wind')).toEqual({ North: 1 });
  });

  it('merges tactics that differ only in case, and counts each trip once', async () => {
    const trips = [createTripFixture({ calls: ['Roar', 'roar'] }), createTripFixture({ calls: ['roar'] })];
    const context = await createTestContext({ records: { trip: trips } });
    expect(await loadTripCountsByLabel(context, 'tactic')).toEqual({ 'Roar call': 2 });
  });

  it("counts a sighting in the hour of its trip's time zone", async () => {
    const records = {
      trip: [{ ...trip, timeZone: 'America/Denver' }],
      sighting: [{ ...sighting, seenAt: '2026-11-03T13:05:00.000Z', count: 4 }],
    };
    expect(await loadHourlySightings(await createTestContext({ records }), SCOPE)).toEqual([
      { hour: 6, animalCount: 4, tripCount: 1 },
    ]);
  });

  it('limits the pressure series to the latest 30 trips, oldest first', async () => {
    const trips = Array.from({ length: 50 }, (_, index) => createTripAtHourOffset(24 * (index - 50)));
    const records = { trip: trips, weather: trips.map(owner => createWeatherFixture(owner)) };
    const { points } = await loadTripPressures(await createTestContext({ records }), SCOPE);
    expect(points.map(point => point.startAt)).toEqual(trips.slice(-30).map(({ startAt }) => startAt));
  });
});

describe('after a write', () => {
  const spot = createSpotFixture();
  let context;

  beforeEach(async () => {
    const weather = createWeatherFixture(trip, { pressureTrend: 'rising' });
    context = await createTestContext({
      records: {
        spot: [spot],
        trip: [{ ...trip, spotId: spot.id }],
        weather: [weather],
        sighting: [sighting],
      },
    });
  });

  it('removes the success when its sighting is deleted', async () => {
    await deleteFieldRecord(context, 'sighting', sighting.id);
    expect(await loadPatternTotals(context, SCOPE)).toMatchObject({ successCount: 0, tripCount: 1 });
  });

  it("removes the success when the sighting's species changes", async () => {
    await saveSighting(context, { ...sighting, species: 'Mule deer', photos: [] });
    expect(await loadPatternTotals(context, SCOPE)).toMatchObject({ successCount: 0, tripCount: 1 });
  });

  it('removes the success when targetSpecies changes', async () => {
    await context.database.updateTable('trip').set({ targetSpecies: 'Turkey' }).execute();
    expect(await loadPatternTotals(context, SCOPE)).toMatchObject({ successCount: 0, tripCount: 1 });
  });

  it('moves the trip to another group when its weather changes', async () => {
    await context.database.updateTable('weather').set({ pressureTrend: 'falling' }).execute();
    expect(await loadTripCountsByLabel(context, 'pressureTrend')).toEqual({ Falling: 1 });
  });

  it('counts the trip as unset when its spot is deleted', async () => {
    await deleteSpot(context.database, spot.id);
    expect(await loadBreakdown(context, SCOPE, 'spot')).toEqual({ groups: [], unsetTripCount: 1 });
  });

  it('removes a deleted trip', async () => {
    await deleteTripWithRecords(context, trip.id);
    expect(await loadPatternTotals(context, SCOPE)).toMatchObject({ successCount: 0, tripCount: 0 });
  });
});
