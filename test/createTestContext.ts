import initSqlJs from 'sql.js';
import { seedSampleJournal } from '../dev/sampleJournal/seedSampleJournal';
import { DEFAULT_SCENARIO } from '../dev/scenario';
import { createScenarioStandIns } from '../dev/standIns/createScenarioStandIns';
import { createScenarioSqlDriver, createSqlJsDriver } from '../dev/standIns/sqlJsDriver';
import { insertJournalRecords } from '../src/db/insertJournalRecords';
import { applyBillingResult } from '../src/services/entitlementService';
import { createServiceContext } from '../src/services/startupService';
import { createFakePhotoSource } from './fakePhotoSource';
import { TEST_NOW } from './fixtures';
import { createNodeFileCapabilities } from './nodeFileCapabilities';

function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/**
 * Creates a ServiceContext on real SQLite and real files. `options` holds the fields of a Scenario, plus `records`
 * to insert, the sample journal's `seed`, and the `databaseBytes` of an existing file. The clock stands still at
 * `context.scenario.now`; assigning to `context.scenario` changes a stand-in during the test.
 */
export async function createTestContext({
  records = {},
  seed = undefined,
  databaseBytes = undefined,
  ...scenarioOverrides
} = {}) {
  const scenario = { ...DEFAULT_SCENARIO, now: TEST_NOW, ...scenarioOverrides };
  const clock = { getNow: () => new Date(scenario.now), getTimeZone: () => 'America/New_York' };
  const keyValueStore = createMemoryKeyValueStore();
  const fileCapabilities = createNodeFileCapabilities();
  const { Database } = await initSqlJs();
  const sqlJsDatabase = new Database(databaseBytes);
  const context = await createServiceContext({
    ...createScenarioStandIns(scenario, clock, keyValueStore),
    ...fileCapabilities,
    scenario,
    sqlJsDatabase,
    clock,
    keyValueStore,
    sqlDriver: createScenarioSqlDriver(createSqlJsDriver(sqlJsDatabase), scenario),
    photoSource: createFakePhotoSource(scenario, fileCapabilities.fileStore),
    systemSettings: { openAppSettings: async () => {} },
  });
  await seedSampleJournal(context, {
    tripCount: scenario.tripCount,
    seed,
    writePhoto: path => context.fileStore.writeText(path, `sample photo ${path.split('/').at(-1)}`),
  });
  await insertJournalRecords(context.database, records);
  await applyBillingResult(context, await context.billing.getEntitlement());
  return context;
}
