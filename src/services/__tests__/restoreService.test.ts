import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  createBackupFile,
  ignoreProgress,
  previewBackupFile,
  restoreBackupFile,
} from '../../../test/backupActions';
import { createTestContext } from '../../../test/createTestContext';
import {
  createPhotoFixture,
  createSightingFixture,
  createSignFixture,
  createSpotFixture,
  createTripFixture,
  createWeatherFixture,
} from '../../../test/fixtures';
import { journalArbitrary } from '../../../test/journalArbitrary';
import {
  createJournalContext,
  getPhotoPath,
  listCacheDirectory,
  listPhotoDirectory,
  readJournalSnapshot,
} from '../../../test/journalSnapshot';
import { RECORDS_PER_FILE } from '../../domain/backup/backupFormat';
import { MAX_NOTES_LENGTH } from '../../domain/validation/fieldSchemas';
import { deleteAllData } from '../deleteAllService';
import { loadProAccess } from '../entitlementService';
import { previewRestore } from '../restoreService';

const [tripA, tripB, tripC] = ['A', 'B', 'C'].map(id => createTripFixture({ id }));
const photo = createPhotoFixture('trip', tripA);

async function backUpRecords(records) {
  return createBackupFile(await createJournalContext(records));
}

/** Returns the snapshot of a phone that had `phoneRecords` and then restored `backupRecords`. */
async function mergeJournals({ phoneRecords = {}, backupRecords }) {
  const context = await createJournalContext(phoneRecords);
  await restoreBackupFile(context, await backUpRecords(backupRecords));
  return readJournalSnapshot(context);
}

function createWeatherPoint(id, weather) {
  return {
    id,
    weatherId: weather.id,
    time: weather.observedAt,
    tempC: 1,
    pressureHpa: 1020,
    windSpeedKph: 5,
    windDirDeg: 0,
  };
}

describe('for any journal', () => {
  const PROPERTY_OPTIONS = { numRuns: 40 };

  it('gives the same rows and photo bytes after backup, delete all and restore', async () => {
    const property = fc.asyncProperty(
      journalArbitrary,
      fc.func(fc.uint8Array()),
      async (records, getPhotoBytes) => {
        const context = await createJournalContext(records, getPhotoBytes);
        const expectedSnapshot = await readJournalSnapshot(context);

        const archivePath = await createBackupFile(context);
        await deleteAllData(context, ignoreProgress);
        await restoreBackupFile(context, archivePath);

        expect(await readJournalSnapshot(context)).toEqual(expectedSnapshot);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('changes nothing on a second restore', async () => {
    const property = fc.asyncProperty(journalArbitrary, async records => {
      const archivePath = await backUpRecords(records);
      const context = await createTestContext();
      await restoreBackupFile(context, archivePath);
      const expectedSnapshot = await readJournalSnapshot(context);

      await restoreBackupFile(context, archivePath);

      expect(await readJournalSnapshot(context)).toEqual(expectedSnapshot);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('previewRestore', () => {
  it('counts only the records that the phone lacks', async () => {
    const context = await createJournalContext({ trip: [tripA, tripB] });

    const preview = await previewBackupFile(
      context,
      await backUpRecords({ trip: [tripA, tripC], photo: [photo] }),
    );

    expect(preview.newCounts).toMatchObject({ trip: 1, photo: 1, sighting: 0 });
  });

  it('leaves the journal unchanged', async () => {
    const context = await createJournalContext({ trip: [tripB] });
    const expectedSnapshot = await readJournalSnapshot(context);

    await previewBackupFile(context, await backUpRecords({ trip: [tripA], photo: [photo] }));

    expect(await readJournalSnapshot(context)).toEqual(expectedSnapshot);
  });

  it('returns null when the picker is cancelled', async () => {
    const context = await createTestContext();
    context.documentPicker.isCancelled = true;

    expect(await previewRestore(context, ignoreProgress)).toBeNull();
  });

  it('accepts and reports a photo whose file was missing at backup time', async () => {
    const sourceContext = await createTestContext({ records: { trip: [tripA], photo: [photo] } });

    const preview = await previewBackupFile(await createTestContext(), await createBackupFile(sourceContext));

    expect(preview.missingPhotoFileCount).toBe(1);
  });
});

describe('restoreBackup', () => {
  it('gives trips A, B and C when the phone has A and B and the backup has A and C', async () => {
    const { trip } = await mergeJournals({
      phoneRecords: { trip: [tripA, tripB] },
      backupRecords: { trip: [tripA, tripC] },
    });

    expect(trip.map(row => row.id)).toEqual(['A', 'B', 'C']);
  });

  it("keeps the phone's version of a record", async () => {
    const { trip } = await mergeJournals({
      phoneRecords: { trip: [{ ...tripA, notes: 'phone' }] },
      backupRecords: { trip: [{ ...tripA, notes: 'backup', updatedAt: '2030-01-01T00:00:00.000Z' }] },
    });

    expect(trip).toMatchObject([{ notes: 'phone' }]);
  });

  it('adds a deleted sighting back to its stored trip', async () => {
    const { trip } = await mergeJournals({
      phoneRecords: { trip: [tripA] },
      backupRecords: { trip: [tripA], sighting: [createSightingFixture(tripA, { count: 4 })] },
    });

    expect(trip).toMatchObject([{ seenCount: 4 }]);
  });

  it.each([
    ['another', 'backup-weather'],
    ['the same', 'phone-weather'],
  ])(
    "keeps a trip's weather and timeline when the backup's reading has %s id",
    async (_, backupWeatherId) => {
      const phoneWeather = createWeatherFixture(tripA, { id: 'phone-weather', tempC: 5 });
      const backupWeather = createWeatherFixture(tripA, { id: backupWeatherId, tempC: 9 });

      const snapshot = await mergeJournals({
        phoneRecords: {
          trip: [tripA],
          weather: [phoneWeather],
          weatherPoint: [createWeatherPoint('phone', phoneWeather)],
        },
        backupRecords: {
          trip: [tripA],
          weather: [backupWeather],
          weatherPoint: [createWeatherPoint('backup', backupWeather)],
        },
      });

      expect(snapshot).toMatchObject({ weather: [{ tempC: 5 }], weatherPoint: [{ id: 'phone' }] });
    },
  );

  it('gives a restored trip the current name of its spot', async () => {
    const spot = createSpotFixture({ name: 'Old Name' });

    const { trip } = await mergeJournals({
      phoneRecords: { spot: [{ ...spot, name: 'New Name' }] },
      backupRecords: { spot: [spot], trip: [{ ...tripA, spotId: spot.id, locationName: spot.name }] },
    });

    expect(trip).toMatchObject([{ locationName: 'New Name' }]);
  });

  it.each([
    ['trip', tripA],
    ['sign', createSignFixture()],
  ])('replaces the unsupported time zone of a %s with that of its coordinates', async (table, record) => {
    const sourceContext = await createJournalContext({ [table]: [record] });
    await sourceContext.database.updateTable(table).set({ timeZone: 'America/Unsupported' }).execute();
    const context = await createTestContext();

    await restoreBackupFile(context, await createBackupFile(sourceContext));

    expect((await readJournalSnapshot(context))[table]).toMatchObject([{ timeZone: 'America/Chicago' }]);
  });

  it('never overwrites the file of a stored photo', async () => {
    const context = await createJournalContext({ trip: [tripA], photo: [photo] }, () => 'phone');

    await restoreBackupFile(
      context,
      await backUpRecords({ trip: [tripA], photo: [{ ...photo, id: 'another-id' }] }),
    );

    expect(readFileSync(getPhotoPath(context, photo), 'utf8')).toBe('phone');
  });

  it('recovers the lost file of a stored photo', async () => {
    const context = await createJournalContext({ trip: [tripA], photo: [photo] }, () => 'content');
    const archivePath = await createBackupFile(context);
    rmSync(getPhotoPath(context, photo));

    await restoreBackupFile(context, archivePath);

    expect(readFileSync(getPhotoPath(context, photo), 'utf8')).toBe('content');
  });

  it('replaces the incomplete file of an interrupted restore', async () => {
    const context = await createTestContext();
    writeFileSync(getPhotoPath(context, photo), 'pho');

    await restoreBackupFile(context, await backUpRecords({ trip: [tripA], photo: [photo] }));

    expect(readFileSync(getPhotoPath(context, photo), 'utf8')).toBe(`photo ${photo.id}`);
  });

  it('restores a photo record whose file is not in the backup', async () => {
    const sourceContext = await createTestContext({ records: { trip: [tripA], photo: [photo] } });
    const context = await createTestContext();

    await restoreBackupFile(context, await createBackupFile(sourceContext));

    expect((await readJournalSnapshot(context)).photo).toEqual([photo]);
  });

  it('restores a journal that has a photo of a deleted record', async () => {
    const { trip } = await mergeJournals({ backupRecords: { trip: [tripB], photo: [photo] } });

    expect(trip).toMatchObject([{ id: 'B' }]);
  });

  it('exceeds the free trip limit without granting Pro', async () => {
    const archivePath = await createBackupFile(await createTestContext({ plan: 'lifetime', tripCount: 25 }));
    const context = await createTestContext({ plan: 'free' });

    await restoreBackupFile(context, archivePath);

    expect((await readJournalSnapshot(context)).trip).toHaveLength(25);
    expect(await loadProAccess(context)).toMatchObject({ isPro: false });
  });

  it('restores 1,200 photos with progress', async () => {
    const photos = Array.from({ length: 1200 }, () => createPhotoFixture('trip', tripA));
    const context = await createTestContext();
    const fractions = [];

    await restoreBackupFile(context, await backUpRecords({ trip: [tripA], photo: photos }), fraction =>
      fractions.push(fraction),
    );

    expect(listPhotoDirectory(context)).toHaveLength(1200);
    expect(fractions.length).toBeGreaterThan(1200);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('restores a full record file whose notes have the longest JSON encoding', async () => {
    const notes = '\u0001'.repeat(MAX_NOTES_LENGTH);
    const trips = Array.from({ length: RECORDS_PER_FILE }, () => createTripFixture({ notes }));

    const { trip } = await mergeJournals({ backupRecords: { trip: trips } });

    expect(trip.filter(row => row.notes === notes)).toHaveLength(RECORDS_PER_FILE);
  });

  it('leaves no file in the cache directory', async () => {
    const context = await createTestContext();

    await restoreBackupFile(context, await backUpRecords({ trip: [tripA], photo: [photo] }));

    expect(listCacheDirectory(context)).toEqual([]);
  });
});
