import { createTestContext } from '../../../test/createTestContext';
import {
  createHarvestFixture,
  createSightingFixture,
  createSignFixture,
  createSpotFixture,
  createTripFixture,
  TEST_NOW,
} from '../../../test/fixtures';
import { createTripFormOutput, loadTripFormValues } from '../../../test/formValues';
import { listRows } from '../../../test/storedState';
import { computeLocationChanges } from '../../domain/trip/tripFormValues';
import { createPointLocation } from '../../domain/trip/tripLocation';
import { saveSpot } from '../spotService';
import { findTripRecords, loadTripEditorData } from '../tripQueryService';
import { saveTripForm } from '../tripService';

// 6:00 to 9:00 AM in Wisconsin, logged two days later. Its records are at 7:05 AM.
const trip = createTripFixture({ endAt: '2026-11-03T15:00:00.000Z', createdAt: TEST_NOW });
const records = {
  trip: [trip],
  sighting: [createSightingFixture(trip)],
  harvest: [createHarvestFixture(trip)],
  sign: [createSignFixture({ tripId: trip.id })],
};
const COLORADO = { lat: 39.5, lon: -106.8 };

async function correctTrip(context, changes) {
  await saveTripForm(context, await createTripFormOutput(context, { tripId: trip.id, ...changes }));
  return findTripRecords(context, trip.id);
}

async function moveTrip(context, coordinates) {
  const [values, data] = [await loadTripFormValues(context, trip.id), await loadTripEditorData(context, {})];
  return correctTrip(
    context,
    computeLocationChanges(values, createPointLocation(coordinates), data, TEST_NOW),
  );
}

it('moves records to a corrected date at the same clock time, across daylight saving', async () => {
  const corrected = await correctTrip(await createTestContext({ records }), {
    startAt: '2026-10-20T11:00:00.000Z',
    endAt: '2026-10-20T14:00:00.000Z',
  });

  const expectedTime = '2026-10-20T12:05:00.000Z';
  expect(corrected).toMatchObject({
    sightings: [{ seenAt: expectedTime }],
    harvests: [{ harvestedAt: expectedTime }],
    signs: [{ foundAt: expectedTime }],
  });
});

it.each(['2026-11-03T11:30:00.000Z', '2026-11-02T12:00:00.000Z'])(
  'leaves records unchanged when the trip is extended back to %s',
  async startAt => {
    expect((await correctTrip(await createTestContext({ records }), { startAt })).sightings).toEqual(
      records.sighting,
    );
  },
);

it('keeps the clock times of a trip logged afterwards when it moves to another time zone', async () => {
  expect(await moveTrip(await createTestContext({ records }), COLORADO)).toMatchObject({
    trip: { startAt: '2026-11-03T13:00:00.000Z' },
    sightings: [{ seenAt: '2026-11-03T14:05:00.000Z' }],
  });
});

it('keeps the instants of a trip logged as it started when it moves to another time zone', async () => {
  const context = await createTestContext({
    records: { ...records, trip: [{ ...trip, createdAt: trip.startAt }] },
  });

  expect(await moveTrip(context, COLORADO)).toMatchObject({
    trip: { startAt: trip.startAt },
    sightings: records.sighting,
  });
});

it("moves sign that was at the trip's location", async () => {
  expect((await moveTrip(await createTestContext({ records }), COLORADO)).signs).toMatchObject([COLORADO]);
});

it('keeps the location name through a small correction of the pin', async () => {
  expect(
    (await moveTrip(await createTestContext({ records }), { lat: 44.3803, lon: -91.75 })).trip.locationName,
  ).toBe(trip.locationName);
});

it.each([
  [{ locationName: null }, 1],
  [{ locationName: 'creek crossing' }, 1],
  [{ locationName: 'Other stand' }, 0],
  [{ lat: 44.382 }, 0],
])('a new spot beside a trip with %j counts %d', async (overrides, tripCount) => {
  const context = await createTestContext({ records: { trip: [createTripFixture(overrides)] } });

  await saveSpot(context, createSpotFixture());

  expect(await listRows(context, 'spot')).toMatchObject([{ tripCount }]);
});
