import { createTestContext } from '../../../test/createTestContext';
import { createHarvestFixture, createSightingFixture, createTripFixture } from '../../../test/fixtures';
import { findSeasonTotals, listTripPage } from '../tripListQueries';
import { listTargetSpecies } from '../tripRepository';

describe('search', () => {
  const LOCATION_NAMES = ['Cañon Rim', '100% Oaks', 'North_40', 'Miller’s Draw'];
  let database;
  beforeAll(async () => {
    const trips = LOCATION_NAMES.map((locationName, index) =>
      createTripFixture({ locationName, targetSpecies: index === 0 ? 'Elk' : 'Whitetail' }),
    );
    ({ database } = await createTestContext({ records: { trip: trips } }));
  });

  it.each([
    ['CANON', ['Cañon Rim']],
    [' elk   rim ', ['Cañon Rim']],
    ['%', ['100% Oaks']],
    ['_', ['North_40']],
    ["miller's", ['Miller’s Draw']],
    ['deer oaks', ['100% Oaks']],
    ["' or 1=1 --", []],
  ])('matches %j', async (searchText, expectedNames) => {
    const { items } = await listTripPage(database, { searchText }, null);

    expect(items.map(item => item.trip.locationName)).toEqual(expectedNames);
  });
});

it('pages through trips with equal start times without a gap or a repeat', async () => {
  const trips = Array.from({ length: 45 }, () => createTripFixture());
  const { database } = await createTestContext({ records: { trip: trips } });

  const listedIds = [];
  let cursor = null;
  do {
    const page = await listTripPage(database, {}, cursor);
    listedIds.push(...page.items.map(item => item.trip.id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedIds.sort()).toEqual(trips.map(trip => trip.id).sort());
});

it('totals the latest season, with hours only from trips that have an end', async () => {
  const endedTrip = createTripFixture({ endAt: '2026-11-03T15:00:00.000Z' });
  const earlierSeasonTrip = createTripFixture({ startAt: '2026-07-01T04:30:00.000Z' });
  const { database } = await createTestContext({
    records: {
      trip: [endedTrip, createTripFixture(), earlierSeasonTrip],
      sighting: [createSightingFixture(endedTrip, { count: 4 })],
      harvest: [createHarvestFixture(endedTrip)],
    },
  });

  expect(await findSeasonTotals(database, null)).toEqual({
    seasonStartYear: 2026,
    tripCount: 2,
    durationMs: 3 * 3_600_000,
    seenCount: 4,
    harvestCount: 1,
  });
});

it('lists each target species once, most recently hunted first', async () => {
  const trips = ['Elk', 'Turkey', 'Duck', 'Elk'].map((targetSpecies, index) =>
    createTripFixture({ targetSpecies, startAt: `2026-10-0${index + 1}T12:00:00.000Z` }),
  );
  const { database } = await createTestContext({ records: { trip: trips } });

  expect(await listTargetSpecies(database)).toEqual(['Elk', 'Duck', 'Turkey']);
});
