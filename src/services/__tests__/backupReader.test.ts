import { statSync, truncateSync } from 'node:fs';
import {
  createBackupFile,
  previewBackupFile,
  readArchiveTexts,
  restoreBackupFile,
  writeArchiveTexts,
} from '../../../test/backupActions';
import { createTestContext } from '../../../test/createTestContext';
import { listCacheDirectory, readJournalSnapshot } from '../../../test/journalSnapshot';

const MANIFEST = 'tinemark-backup.json';

let backupTexts;
let sourceSnapshot;

beforeAll(async () => {
  const sourceContext = await createTestContext({ tripCount: 3 });
  backupTexts = readArchiveTexts(await createBackupFile(sourceContext));
  sourceSnapshot = await readJournalSnapshot(sourceContext);
});

function mapEntries(mapEntry) {
  return Object.fromEntries(Object.entries(backupTexts).map(([path, text]) => mapEntry(path, text)));
}

const prefixPaths = prefix => mapEntries((path, text) => [prefix + path, text]);
const mapJsonTexts = mapText =>
  mapEntries((path, text) => [path, path.endsWith('.json') ? mapText(text) : text]);
const parseEntry = path => JSON.parse(backupTexts[path]);
const replaceEntry = (path, value) => ({ ...backupTexts, [path]: JSON.stringify(value) });

function setRecordField(fileName, recordIndex, fieldName, value) {
  const records = parseEntry(fileName);
  records[recordIndex][fieldName] = value;
  return replaceEntry(fileName, records);
}

/** Asserts that the restore fails with `expectedError`, and leaves the journal and the cache as they were. */
async function expectRejection(archivePath, expectedError) {
  const context = await createTestContext({ tripCount: 2, seed: 'phone' });
  const expectedSnapshot = await readJournalSnapshot(context);

  await expect(restoreBackupFile(context, archivePath)).rejects.toMatchObject(expectedError);

  expect(await readJournalSnapshot(context)).toEqual(expectedSnapshot);
  expect(listCacheDirectory(context)).toEqual([]);
}

describe('a backup that another program saved again', () => {
  it.each([
    [
      'zipped by Finder',
      () => ({
        ...mapEntries(path => [`__MACOSX/Hunting 2026/._${path}`, 'resource fork']),
        ...prefixPaths('Hunting 2026/'),
        'Hunting 2026/.DS_Store': 'metadata',
      }),
    ],
    [
      'zipped by Windows Explorer',
      () => ({ 'backup (1)/': '', ...prefixPaths('backup (1)/'), 'backup (1)/Thumbs.db': 'metadata' }),
    ],
    ['zipped with backslash separators', () => prefixPaths('backup\\')],
    ['nested in two directories', () => prefixPaths('Documents/Cañon..2026/')],
    [
      'edited with another spelling of a species',
      () => mapJsonTexts(text => text.replace('"Whitetail"', '" whitetail "')),
    ],
    ['saved with a byte order mark', () => mapJsonTexts(text => `\uFEFF${text}`)],
    [
      'indented with CRLF line breaks',
      () =>
        mapJsonTexts(text => `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n')),
    ],
    ['saved with numeric UTC offsets', () => mapJsonTexts(text => text.replaceAll('.000Z"', '+00:00"'))],
  ])('restores the same journal when %s', async (_, createTexts) => {
    const context = await createTestContext();

    await restoreBackupFile(context, writeArchiveTexts(createTexts()));

    expect(await readJournalSnapshot(context)).toEqual(sourceSnapshot);
  });

  it('restores the same journal when the platform extracts a backslash as a separator', async () => {
    const context = await createTestContext();
    const { listEntries, extractEntry } = context.zipArchiver;
    const backslashArchivePath = writeArchiveTexts(prefixPaths('backup\\'));
    context.zipArchiver.listEntries = () => listEntries(backslashArchivePath);
    context.zipArchiver.extractEntry = (archivePath, entryPath, outputDirectory) =>
      extractEntry(archivePath, entryPath.replace('\\', '/'), outputDirectory);

    await restoreBackupFile(context, writeArchiveTexts(prefixPaths('backup/')));

    expect(await readJournalSnapshot(context)).toEqual(sourceSnapshot);
  });
});

describe('an unusable archive', () => {
  it.each([0, 0.5, 0.99])('is rejected when truncated to %d of its size', async fraction => {
    const archivePath = writeArchiveTexts(backupTexts);
    truncateSync(archivePath, Math.floor(statSync(archivePath).size * fraction));

    await expectRejection(archivePath, { code: 'unreadableArchive' });
  });

  it('is rejected when the picker cannot copy it', async () => {
    await expectRejection(`${writeArchiveTexts({})}.missing`, { code: 'fileUnavailable' });
  });

  it.each([
    [
      "is another app's",
      'notBackup',
      () => ({ 'manifest.json': '{"version":1}', 'waypoints.gpx': '<gpx/>' }),
    ],
    ['holds two backups', 'multipleBackups', () => ({ ...prefixPaths('2025/'), ...prefixPaths('2026/') })],
    ['has a newer version', 'newerVersion', () => replaceEntry(MANIFEST, { version: 2 })],
    [
      'has an entry outside its directory',
      'unsafePath',
      () => ({ ...backupTexts, '../../outside.txt': 'text' }),
    ],
    [
      'has a JSON file over 32 MB',
      'fileTooLarge',
      () => ({ ...backupTexts, 'trip-1.json': ' '.repeat(32e6 + 1) }),
    ],
    ['has a manifest without counts', 'invalidContent', () => replaceEntry(MANIFEST, { version: 1 })],
    ['has truncated JSON', 'invalidContent', () => ({ ...backupTexts, 'sign-1.json': '[{"id":' })],
    ['has fewer records than its manifest states', 'invalidContent', () => replaceEntry('photo-1.json', [])],
    [
      'lacks a record file',
      'missingFile',
      () => mapEntries((path, text) => [path.replace('harvest-1', 'harvest'), text]),
    ],
  ])('is rejected when it %s', async (_, code, createTexts) => {
    await expectRejection(writeArchiveTexts(createTexts()), { code });
  });

  it('is not extracted when it has a newer version', async () => {
    const context = await createTestContext();
    const extractArchive = jest.spyOn(context.zipArchiver, 'extractArchive');

    await expect(
      previewBackupFile(context, writeArchiveTexts(replaceEntry(MANIFEST, { version: 2 }))),
    ).rejects.toThrow();

    expect(extractArchive).not.toHaveBeenCalled();
  });
});

describe('an invalid record', () => {
  it.each([
    ['trip-1.json', 'lat', 91],
    ['trip-1.json', 'endAt', '1999-01-01T00:00:00.000Z'],
    ['trip-1.json', 'startAt', '2026-11-03T06:00:00'],
    ['trip-1.json', 'method', 'spear'],
    ['trip-1.json', 'notes', undefined],
    ['trip-1.json', 'spotId', 'missing'],
    ['spot-1.json', 'name', ''],
    ['weatherPoint-1.json', 'weatherId', 'missing'],
    ['sighting-1.json', 'count', 0],
    ['sighting-1.json', 'tripId', 'missing'],
    ['harvest-1.json', 'shotDistanceYd', 1001],
    ['harvest-1.json', 'lon', 10],
    ['sign-1.json', 'types', []],
    ['photo-1.json', 'ownerType', 'spot'],
    ['photo-1.json', 'fileUri', 'journal/photos/../tinemark.sqlite'],
    ['photo-1.json', 'fileUri', 'journal/photos/../../outside.jpg'],
  ])('is located when %s has %s %j', async (fileName, fieldName, value) => {
    await expectRejection(writeArchiveTexts(setRecordField(fileName, 0, fieldName, value)), {
      code: 'invalidContent',
      location: { fileName, recordIndex: 0, fieldName },
    });
  });

  it.each([
    ['spot-1.json', 'id'],
    ['weather-1.json', 'tripId'],
    ['photo-1.json', 'fileUri'],
  ])('is located when %s repeats a value of %s', async (fileName, fieldName) => {
    const texts = setRecordField(fileName, 1, fieldName, parseEntry(fileName)[0][fieldName]);

    await expectRejection(writeArchiveTexts(texts), {
      code: 'invalidContent',
      location: { fileName, recordIndex: 1, fieldName },
    });
  });
});

it('does not attribute full storage to the archive', async () => {
  const context = await createTestContext();
  const storageError = new Error('write failed: ENOSPC (No space left on device)');
  context.zipArchiver.extractArchive = () => Promise.reject(storageError);

  await expect(previewBackupFile(context, writeArchiveTexts(backupTexts))).rejects.toBe(storageError);
});
