import { createTestContext } from '../../../test/createTestContext';
import {
  createHarvestFixture,
  createPhotoFixture,
  createSightingFixture,
  createSignFixture,
  createSpotFixture,
  createTripFixture,
  createWeatherFixture,
} from '../../../test/fixtures';
import { createTripFormOutput } from '../../../test/formValues';
import { listPhotoFileNames, listRows, writePhotoFiles } from '../../../test/storedState';
import { deleteSpot } from '../../db/spotRepository';
import { listTripPage } from '../../db/tripListQueries';
import { describeTripDeletion } from '../../domain/trip/tripDeletion';
import { createPointLocation } from '../../domain/trip/tripLocation';
import { saveSpot } from '../spotService';
import { findTripDetail } from '../tripQueryService';
import { deleteTripWithRecords, saveTripForm } from '../tripService';

describe('saveTripForm', () => {
  it('stores unset fields as null', async () => {
    const context = await createTestContext();

    await saveTripForm(context, await createTripFormOutput(context));

    expect(await listRows(context, 'trip')).toMatchObject([
      {
        endAt: null,
        locationName: null,
        method: null,
        terrain: null,
        visibility: null,
        windDir: null,
        rattling: null,
        notes: null,
      },
    ]);
  });

  it('writes one trip when the same form is saved twice', async () => {
    const context = await createTestContext();
    const form = await createTripFormOutput(context);

    await Promise.all([saveTripForm(context, form), saveTripForm(context, form)]);

    expect(await listRows(context, 'trip')).toHaveLength(1);
  });

  it('admits one of two concurrent trips when one free trip is left', async () => {
    const context = await createTestContext({ tripCount: 9 });
    const forms = [await createTripFormOutput(context), await createTripFormOutput(context)];

    const results = await Promise.allSettled(forms.map(form => saveTripForm(context, form)));

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'tripLimit' } }]);
  });

  it('edits a trip beyond the free limit after a lapse', async () => {
    const trip = createTripFixture();
    const context = await createTestContext({ plan: 'lapsed', tripCount: 12, records: { trip: [trip] } });

    await saveTripForm(context, await createTripFormOutput(context, { tripId: trip.id, notes: 'Edited' }));

    expect((await findTripDetail(context, trip.id)).trip.notes).toBe('Edited');
  });

  it("recomputes the hour of the trip's sightings when its time zone changes", async () => {
    const trip = createTripFixture();
    const context = await createTestContext({
      records: { trip: [trip], sighting: [createSightingFixture(trip)] },
    });

    await saveTripForm(
      context,
      await createTripFormOutput(context, {
        tripId: trip.id,
        location: createPointLocation({ lat: 39.5, lon: -106.8 }),
        timeZone: 'America/Denver',
      }),
    );

    expect(await listRows(context, 'sighting')).toMatchObject([{ localHour: 6 }]);
  });
});

describe('deleteTripWithRecords', () => {
  const spot = createSpotFixture();
  const trip = createTripFixture({ spotId: spot.id });
  const [sighting, harvest] = [createSightingFixture(trip), createHarvestFixture(trip)];
  const [tripSign, spotSign] = [null, spot.id].map(spotId => createSignFixture({ tripId: trip.id, spotId }));
  const keptPhoto = createPhotoFixture('sign', spotSign);
  const photos = [
    keptPhoto,
    ...Object.entries({ trip, sighting, harvest, sign: tripSign }).map(entry => createPhotoFixture(...entry)),
  ];
  let context;
  beforeEach(async () => {
    context = await createTestContext({
      records: {
        spot: [spot],
        trip: [trip],
        weather: [createWeatherFixture(trip)],
        sighting: [sighting],
        harvest: [harvest],
        sign: [tripSign, spotSign],
        photo: photos,
      },
    });
    await writePhotoFiles(context, photos);
  });

  it.each(['trip', 'weather', 'sighting', 'harvest'])('deletes the %s rows', async table => {
    await deleteTripWithRecords(context, trip.id);

    expect(await listRows(context, table)).toEqual([]);
  });

  it('keeps only the sign that is also linked to a spot', async () => {
    await deleteTripWithRecords(context, trip.id);

    expect(await listRows(context, 'sign')).toMatchObject([{ id: spotSign.id, tripId: null }]);
  });

  it("keeps only that sign's photo", async () => {
    await deleteTripWithRecords(context, trip.id);

    expect(await listRows(context, 'photo')).toEqual([keptPhoto]);
    expect(listPhotoFileNames(context)).toEqual([`${keptPhoto.id}.jpg`]);
  });

  it('is counted by the confirmation', async () => {
    expect(describeTripDeletion(await findTripDetail(context, trip.id)).replace(/\s/g, ' ')).toBe(
      'Its 1 sighting, 1 harvest, 1 sign entry and 4 photos will be deleted too. Sign kept with a spot stays.',
    );
  });
});

describe('a trip at a spot', () => {
  const spot = createSpotFixture();
  const trip = createTripFixture({ spotId: spot.id });
  const records = { spot: [spot], trip: [trip] };

  it('is found under the new name of the spot', async () => {
    const context = await createTestContext({ records });

    await saveSpot(context, { ...spot, name: 'Beaver Dam' });

    expect((await listTripPage(context.database, { searchText: 'beaver' }, null)).items).toMatchObject([
      { trip: { locationName: 'Beaver Dam' } },
    ]);
  });

  it('keeps its name and coordinates when the spot is deleted', async () => {
    const context = await createTestContext({ records });

    await deleteSpot(context.database, spot.id);

    expect((await findTripDetail(context, trip.id)).trip).toEqual({ ...trip, spotId: null });
  });
});

describe('the astro cache', () => {
  const trip = createTripFixture();

  it('stores one record for repeated reads', async () => {
    const context = await createTestContext({ records: { trip: [trip] } });

    await findTripDetail(context, trip.id);
    const { astro } = await findTripDetail(context, trip.id);

    expect((await listRows(context, 'astro')).map(row => JSON.parse(row.record))).toEqual([astro]);
  });

  it('does not prevent reading a trip on a full disk', async () => {
    const context = await createTestContext({ records: { trip: [trip] } });
    context.scenario.storage = 'full';

    expect((await findTripDetail(context, trip.id)).astro.date).toBe('2026-11-03');
  });
});
