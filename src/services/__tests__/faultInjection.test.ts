// Fails each SQL statement and file operation of a change in turn, then restarts on the same storage.
import { writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../../dev/standIns/sqlJsDriver';
import { createBackupFile, ignoreProgress } from '../../../test/backupActions';
import {
  createHarvestFixture,
  createPhotoFixture,
  createSightingFixture,
  createSignFixture,
  createSpotFixture,
  createTripFixture,
  createWeatherFixture,
  TEST_NOW,
} from '../../../test/fixtures';
import { injectFault } from '../../../test/injectFault';
import {
  createJournalContext,
  getPhotoPath,
  listPhotoDirectory,
  readJournalSnapshot,
} from '../../../test/journalSnapshot';
import { deleteSpot } from '../../db/spotRepository';
import { createTripFormValues } from '../../domain/trip/tripFormValues';
import { tripFormSchema } from '../../domain/validation/tripFormSchema';
import { deleteAllData } from '../deleteAllService';
import { deleteFieldRecord, saveHarvest, saveSighting, saveSign } from '../fieldRecordService';
import { attachPhotos } from '../photoAttachmentService';
import { sweepOrphanedPhotos } from '../photoFileService';
import { previewRestore, restoreBackup } from '../restoreService';
import { saveSpot } from '../spotService';
import { createServiceContext } from '../startupService';
import { loadTripEditorData } from '../tripQueryService';
import { deleteTripWithRecords, setTripEnd, saveTripForm } from '../tripService';
import { attachWeatherReport } from '../tripWeatherService';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const spot = createSpotFixture({ id: 'spot' });
const trip = createTripFixture({ id: 'trip', spotId: spot.id });
const sighting = createSightingFixture(trip, { id: 'sighting' });
const harvest = createHarvestFixture(trip, { id: 'harvest' });
const sign = createSignFixture({ id: 'sign', tripId: trip.id });
const RECORDS = {
  spot: [spot],
  trip: [trip],
  weather: [createWeatherFixture(trip, { id: 'weather' })],
  sighting: [sighting],
  harvest: [harvest],
  sign: [sign],
  photo: Object.entries({ trip, sighting, harvest, sign }).map(([type, owner]) =>
    createPhotoFixture(type, owner),
  ),
};
const { ownerType, ownerId, ...importedPhoto } = createPhotoFixture('trip', trip);

function importPhotoFile(context) {
  writeFileSync(getPhotoPath(context, importedPhoto), 'imported photo');
  return importedPhoto;
}

async function saveTrip(context, editorRequest, changes) {
  const values = createTripFormValues(await loadTripEditorData(context, editorRequest), 'new-trip', TEST_NOW);
  const weather = { ...values.weather, tempC: -8 };
  await saveTripForm(
    context,
    tripFormSchema.parse({ ...values, ...changes, weather, photos: [importPhotoFile(context)] }),
  );
}

async function replaceWeather(context) {
  const report = await context.weatherSource.getCurrentWeather(trip.lat, trip.lon);
  await attachWeatherReport(
    context,
    { tripId: trip.id, target: trip, replacesManual: true },
    { ...report, points: report.points.slice(0, 1) },
  );
}

const NEW_SPOT_VALUES = {
  location: { lat: 45, lon: -92, spotId: null },
  locationName: 'Ridge',
  savesAsSpot: true,
};

const CHANGES = {
  'saving a new trip and spot': context => saveTrip(context, {}, NEW_SPOT_VALUES),
  'editing a trip': context => saveTrip(context, { tripId: trip.id }, { timeZone: 'America/Denver' }),
  'ending a trip': context => setTripEnd(context, trip.id, context.scenario.now),
  'replacing weather': replaceWeather,
  'saving a sighting': context =>
    saveSighting(context, { ...sighting, count: 3, photos: [importPhotoFile(context)] }),
  'saving a harvest': context =>
    saveHarvest(context, { ...harvest, points: 8, photos: [importPhotoFile(context)] }),
  'saving sign': context =>
    saveSign(context, { ...sign, types: ['bed'], photos: [importPhotoFile(context)] }),
  'attaching a photo': context => attachPhotos(context, { ownerType, ownerId }, [importPhotoFile(context)]),
  'renaming a spot': context => saveSpot(context, { ...spot, name: 'Renamed' }),
  'deleting a spot': context => deleteSpot(context.database, spot.id),
  'deleting a harvest': context => deleteFieldRecord(context, 'harvest', harvest.id),
  'deleting a trip': context => deleteTripWithRecords(context, trip.id),
  'deleting all data': context => deleteAllData(context, ignoreProgress),
  'restoring a backup': async context =>
    restoreBackup(context, await previewRestore(context, ignoreProgress), ignoreProgress),
};

let archivePath;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const otherTrip = createTripFixture({ id: 'other-trip', spotId: spot.id });
  const sourceContext = await createJournalContext({
    spot: [spot],
    trip: [trip, otherTrip],
    sighting: [createSightingFixture(otherTrip)],
    photo: [createPhotoFixture('trip', trip), createPhotoFixture('trip', otherTrip)],
  });
  archivePath = await createBackupFile(sourceContext);
});

async function createInitialContext() {
  const context = await createJournalContext(RECORDS);
  context.documentPicker.pickedPath = archivePath;
  return context;
}

/** Returns the schema, rows and photo files after a restart and an orphan sweep, with random ids masked. */
async function restartAndReadState(dependencies) {
  const context = await createServiceContext(dependencies);
  await sweepOrphanedPhotos({ ...context, clock: { getNow: () => new Date('2200-01-01') } });
  const state = {
    ...(await readJournalSnapshot(context)),
    photoFileNames: listPhotoDirectory(context),
    schema: await context.sqlDriver.execute('select name from sqlite_schema order by name', []),
  };
  return JSON.stringify(state).replace(UUID_PATTERN, 'uuid');
}

/** Calls `runChange(dependencies, fault)` on new storage for each fault index, until no fault occurs. */
async function collectFaultOutcomes(mode, createContext, runChange) {
  const outcomes = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const context = await createContext();
    const { dependencies, fault } = injectFault(context, mode, faultIndex);
    const [{ status }] = await Promise.allSettled([runChange(dependencies, fault)]);
    if (!fault.hasOccurred) return outcomes;
    // SQLite rolls back the open transaction, if any, of a process that died.
    if (mode === 'crash') await Promise.allSettled([context.sqlDriver.execute('rollback', [])]);
    outcomes.push({ isReportedSuccess: status === 'fulfilled', state: await restartAndReadState(context) });
  }
}

describe.each(['error', 'crash'])('with one %s at each step', mode => {
  it.each(Object.entries(CHANGES))(
    '%s leaves the journal as it was before or after',
    async (_, applyChange) => {
      const referenceContext = await createInitialContext();
      const stateBefore = await restartAndReadState(referenceContext);
      await applyChange(referenceContext);
      const stateAfter = await restartAndReadState(referenceContext);

      const outcomes = await collectFaultOutcomes(mode, createInitialContext, async (dependencies, fault) => {
        const context = await createServiceContext(dependencies);
        fault.isArmed = true;
        await applyChange(context);
      });

      expect(stateAfter).not.toBe(stateBefore);
      expect(outcomes).not.toHaveLength(0);
      for (const { isReportedSuccess, state } of outcomes) {
        expect(isReportedSuccess ? [stateAfter] : [stateBefore, stateAfter]).toContain(state);
      }
    },
  );

  async function createEmptyDatabaseContext() {
    const { Database } = await initSqlJs();
    return { ...(await createJournalContext({})), sqlDriver: createSqlJsDriver(new Database()) };
  }

  async function createFirstMigrationContext() {
    const context = await createInitialContext();
    const triggers = await context.sqlDriver.execute(
      "select name from sqlite_schema where type = 'trigger'",
      [],
    );
    for (const { name } of triggers) context.sqlJsDatabase.run(`drop trigger ${name}`);
    context.sqlJsDatabase.run("delete from kysely_migration where name = '0002-createSummaryTriggers'");
    return context;
  }

  it.each([
    ['an empty database', createEmptyDatabaseContext],
    ['a journal at the first migration', createFirstMigrationContext],
  ])('migrating %s completes at the next start', async (_, createContext) => {
    const expectedState = await restartAndReadState(await createContext());

    const outcomes = await collectFaultOutcomes(mode, createContext, (dependencies, fault) => {
      fault.isArmed = true;
      return createServiceContext(dependencies);
    });

    expect(new Set(outcomes.map(outcome => outcome.state))).toEqual(new Set([expectedState]));
  });
});
