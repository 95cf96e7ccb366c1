// Writes this version's database file and backup to test/releases/<version>/. Run it once per release.
import { copyFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { RELEASE_VERSION } from '../src/data/releaseVersion';
import { createBackupFile } from './backupActions';
import createTemporaryDirectory from './createTemporaryDirectory';
import { createTestContext } from './createTestContext';

const OUTPUT_DIRECTORY = `test/releases/${RELEASE_VERSION}`;
const TRIP_COUNT = 3;

async function generateReleaseFixtures() {
  if (existsSync(OUTPUT_DIRECTORY))
    throw new Error(`${OUTPUT_DIRECTORY} exists; a release's fixtures must not change`);
  createTemporaryDirectory();
  const context = await createTestContext({ tripCount: TRIP_COUNT });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  copyFileSync(await createBackupFile(context), `${OUTPUT_DIRECTORY}/backup.zip`);
  writeFileSync(`${OUTPUT_DIRECTORY}/tinemark.sqlite`, context.sqlJsDatabase.export());
}

generateReleaseFixtures();
