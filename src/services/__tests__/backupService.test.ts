import { writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createBackupFile, ignoreProgress, readArchiveTexts } from '../../../test/backupActions';
import { createTestContext } from '../../../test/createTestContext';
import { createPhotoFixture, createTripFixture, TEST_NOW } from '../../../test/fixtures';
import { createJournalContext, getPhotoPath, listCacheDirectory } from '../../../test/journalSnapshot';
import { checkBackupReminderDue, saveBackup } from '../backupService';

describe('saveBackup', () => {
  const trip = createTripFixture();
  const photo = createPhotoFixture('trip', trip);

  it('archives only the manifest, the records and the photos', async () => {
    const archivePath = await createBackupFile(await createJournalContext({ trip: [trip], photo: [photo] }));

    expect(new Set(Object.keys(readArchiveTexts(archivePath)))).toEqual(
      new Set(['tinemark-backup.json', 'trip-1.json', 'photo-1.json', `${photo.id}.jpg`]),
    );
  });

  it('writes a manifest without the entitlement', async () => {
    const archivePath = await createBackupFile(
      await createTestContext({ plan: 'lifetime', records: { trip: [trip] } }),
    );

    expect(JSON.parse(readArchiveTexts(archivePath)['tinemark-backup.json'])).toEqual({
      version: 1,
      createdAt: TEST_NOW,
      recordCounts: {
        spot: 0,
        trip: 1,
        weather: 0,
        weatherPoint: 0,
        sighting: 0,
        harvest: 0,
        sign: 0,
        photo: 0,
      },
    });
  });

  it('excludes a photo file that no record references', async () => {
    const context = await createJournalContext({ trip: [trip] });
    writeFileSync(getPhotoPath(context, photo), 'orphan');

    expect(Object.keys(readArchiveTexts(await createBackupFile(context)))).not.toContain(`${photo.id}.jpg`);
  });

  it("names the file by the date in the phone's time zone", async () => {
    const context = await createTestContext({ now: '2026-11-06T03:00:00.000Z' });

    expect(basename(await createBackupFile(context))).toBe('tinemark-backup-2026-11-05.zip');
  });

  it('returns null when the save dialog is cancelled', async () => {
    const context = await createTestContext({ tripCount: 1 });
    context.documentPicker.isCancelled = true;

    expect(await saveBackup(context, ignoreProgress)).toBeNull();
  });

  it('leaves no file in the cache directory', async () => {
    const context = await createTestContext({ tripCount: 1 });

    await createBackupFile(context);

    expect(listCacheDirectory(context)).toEqual([]);
  });

  it('rejects a journal that exceeds the limits of restore', async () => {
    const context = await createTestContext({ tripCount: 1 });
    const { listFiles } = context.fileStore;
    context.fileStore.listFiles = async directory =>
      (await listFiles(directory)).map(file => ({ ...file, sizeBytes: 41e9 }));

    await expect(createBackupFile(context)).rejects.toMatchObject({ code: 'archiveTooLarge' });
  });
});

describe('checkBackupReminderDue', () => {
  const INSTANTS = { never: null, before: '2026-10-01T00:00:00.000Z', after: TEST_NOW };

  it.each([
    [0, 'never', 'never', false],
    [1, 'never', 'never', true],
    [9, 'before', 'never', false],
    [10, 'before', 'never', true],
    [9, 'never', 'before', false],
    [11, 'never', 'before', true],
    [10, 'before', 'after', false],
    [10, 'after', 'before', false],
  ])(
    'with %i trips, a backup %s and a dismissal %s, returns %s',
    async (tripCount, backup, dismissal, isExpectedDue) => {
      const context = await createJournalContext({
        trip: Array.from({ length: tripCount }, () => createTripFixture()),
      });
      const settings = { lastBackupAt: INSTANTS[backup], backupReminderDismissedAt: INSTANTS[dismissal] };

      expect(await checkBackupReminderDue(context, settings)).toBe(isExpectedDue);
    },
  );
});
