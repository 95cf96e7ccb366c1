// Opens the files that each release wrote. test/generateReleaseFixtures.ts adds those of a new release.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import packageJson from '../../../package.json';
import { readArchiveTexts, restoreBackupFile } from '../../../test/backupActions';
import { createTestContext } from '../../../test/createTestContext';
import { readJournalSnapshot } from '../../../test/journalSnapshot';
import { RELEASE_VERSION } from '../../data/releaseVersion';
import { countRecords } from '../../db/journalRepository';
import { listTripPage } from '../../db/tripListQueries';

const RELEASES_DIRECTORY = join(__dirname, '../../../test/releases');
const versions = readdirSync(RELEASES_DIRECTORY).filter(name => !name.startsWith('.'));

function readSchema({ sqlDriver }) {
  return sqlDriver.execute('select name, sql from sqlite_schema order by name', []);
}

it('has fixtures of the current version', () => {
  expect(versions).toContain(packageJson.version);
});

it('has an RELEASE_VERSION equal to the version in package.json', () => {
  expect(RELEASE_VERSION).toBe(packageJson.version);
});

describe.each(versions)('release %s', version => {
  const archivePath = join(RELEASES_DIRECTORY, version, 'backup.zip');
  const openDatabase = () =>
    createTestContext({ databaseBytes: readFileSync(join(RELEASES_DIRECTORY, version, 'tinemark.sqlite')) });

  it('migrates its database to the schema of a fresh install', async () => {
    expect(await readSchema(await openDatabase())).toEqual(await readSchema(await createTestContext()));
  });

  it('keeps every record of its database', async () => {
    const { recordCounts } = JSON.parse(readArchiveTexts(archivePath)['tinemark-backup.json']);

    expect(await countRecords((await openDatabase()).database)).toMatchObject(recordCounts);
  });

  it('lists the latest trip of its database with its harvest', async () => {
    const { items } = await listTripPage((await openDatabase()).database, {}, null);

    expect(items[0]).toMatchObject({
      trip: { locationName: 'Oak Ridge Ladder' },
      harvests: [{ animalClass: 'buck' }],
    });
  });

  it('restores its backup to the rows of its database, with every photo', async () => {
    const expectedSnapshot = await readJournalSnapshot(await openDatabase());
    const context = await createTestContext();

    await restoreBackupFile(context, archivePath);

    expect(await readJournalSnapshot(context)).toEqual({
      ...expectedSnapshot,
      photoBytes: expectedSnapshot.photo.map(() => expect.any(String)),
    });
  });
});
