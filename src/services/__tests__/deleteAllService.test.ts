import { createBackupFile, ignoreProgress, previewBackupFile } from '../../../test/backupActions';
import { createTestContext } from '../../../test/createTestContext';
import { listCacheDirectory, listPhotoDirectory } from '../../../test/journalSnapshot';
import { DATABASE_FILE_NAME } from '../../data/storageLayout';
import { replaceDraft } from '../../db/draftRepository';
import { getAstro } from '../astroService';
import { exportCsv } from '../csvExportService';
import { getLatestWeather } from '../currentWeatherService';
import { deleteAllData } from '../deleteAllService';
import { loadProAccess } from '../entitlementService';

const COORDINATES = { lat: 44.38, lon: -91.75 };

/** Every table has a row. */
async function createUsedContext() {
  const context = await createTestContext({ tripCount: 20, plan: 'annual' });
  await getAstro(context, { ...COORDINATES, date: '2026-11-05', timeZone: 'America/Chicago' });
  await replaceDraft(context.database, {
    routeName: 'TripEditor',
    routeParams: {},
    formValues: { notes: 'Draft note' },
  });
  return context;
}

async function listRowCounts({ sqlDriver, database }) {
  const tables = await database.introspection.getTables();
  return Promise.all(
    tables.map(async ({ name }) => (await sqlDriver.execute(`select 1 from ${name}`, [])).length),
  );
}

function readDatabaseText(context) {
  return Buffer.from(context.sqlJsDatabase.export()).toString('latin1');
}

it('empties every table', async () => {
  const context = await createUsedContext();
  expect(await listRowCounts(context)).not.toContain(0);

  await deleteAllData(context, ignoreProgress);

  expect(new Set(await listRowCounts(context))).toEqual(new Set([0]));
});

it('leaves no name, note, time zone or id in the database file', async () => {
  const patterns = [/Oak Ridge/i, /Whitetail/i, /Draft note/, /America\/Chicago/, /[\da-f]{8}-[\da-f]{4}-/];
  const context = await createUsedContext();
  const listMatchingPatterns = () => patterns.filter(pattern => pattern.test(readDatabaseText(context)));
  expect(listMatchingPatterns()).toEqual(patterns);

  await deleteAllData(context, ignoreProgress);

  expect(listMatchingPatterns()).toEqual([]);
});

it('deletes every photo file and keeps the photo directory', async () => {
  const context = await createUsedContext();

  await deleteAllData(context, ignoreProgress);

  expect(listPhotoDirectory(context)).toEqual([]);
});

it('deletes exports, extracted backups and the recovery copy of the database', async () => {
  const context = await createUsedContext();
  await exportCsv(context, ignoreProgress);
  await previewBackupFile(context, await createBackupFile(context));
  await context.fileStore.writeText(`${context.fileStore.cacheDirectory}/${DATABASE_FILE_NAME}`, 'copy');

  await deleteAllData(context, ignoreProgress);

  expect(listCacheDirectory(context)).toEqual([]);
});

it('clears the last weather', async () => {
  const context = await createUsedContext();
  await getLatestWeather(context, COORDINATES);
  context.scenario.network = 'offline';

  await deleteAllData(context, ignoreProgress);

  expect((await getLatestWeather(context, COORDINATES)).report).toBeNull();
});

it('keeps the entitlement', async () => {
  const context = await createUsedContext();

  await deleteAllData(context, ignoreProgress);

  expect(await loadProAccess(context)).toEqual({ isPro: true, plan: 'annual' });
});

it('deletes the remaining files when called again after a failure', async () => {
  const context = await createUsedContext();
  jest.spyOn(context.fileStore, 'deletePath').mockRejectedValueOnce(new Error('EIO'));
  await expect(deleteAllData(context, ignoreProgress)).rejects.toThrow('EIO');

  await deleteAllData(context, ignoreProgress);

  expect(listPhotoDirectory(context)).toEqual([]);
});
