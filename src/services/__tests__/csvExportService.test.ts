import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import Papa from 'papaparse';
import { ignoreProgress } from '../../../test/backupActions';
import { createTestContext } from '../../../test/createTestContext';
import {
  createPhotoFixture,
  createSightingFixture,
  createSignFixture,
  createTripFixture,
  createWeatherFixture,
} from '../../../test/fixtures';
import { forEachRecordBatch } from '../../db/journalRepository';
import { CSV_LAYOUTS } from '../../domain/csv/csvLayouts';
import { exportCsv } from '../csvExportService';

/** Returns the text of each shared file, by file name. */
async function exportFiles(options) {
  const context = await createTestContext(options);
  await exportCsv(context, ignoreProgress);
  return Object.fromEntries(
    context.fileSharer.sharedPaths.map(path => [basename(path), readFileSync(path, 'utf8')]),
  );
}

function parseRows(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function exportTripText(overrides) {
  return (await exportFiles({ records: { trip: [createTripFixture(overrides)] } }))['trips.csv'];
}

async function exportTripRow(overrides) {
  return parseRows(await exportTripText(overrides))[0];
}

it('shares one file per entity', async () => {
  expect(Object.keys(await exportFiles()).sort()).toEqual([
    'harvests.csv',
    'photos.csv',
    'sightings.csv',
    'sign.csv',
    'spots.csv',
    'trips.csv',
    'weather.csv',
    'weather_points.csv',
  ]);
});

it('writes only a byte order mark and a header for an empty table', async () => {
  expect((await exportFiles())['spots.csv']).toBe('\uFEFFid,name,lat,lon,notes\r\n');
});

it('has a column for every field of every entity', async () => {
  const { database } = await createTestContext({ tripCount: 1 });
  expect.assertions(8);

  await forEachRecordBatch(database, 100, async ({ table, records }) => {
    expect(CSV_LAYOUTS[table].columns).toEqual(expect.arrayContaining(Object.keys(records[0])));
  });
});

it('keeps accented text intact', async () => {
  expect(await exportTripText({ locationName: 'Cañon' })).toContain(',Cañon,');
});

it('writes a note with a comma, a quote and a newline as one field', async () => {
  expect(await exportTripText({ notes: 'Cold, "Splitbrow"\nat dawn' })).toContain(
    ',"Cold, ""Splitbrow""\nat dawn",',
  );
});

it('writes a formula as text', async () => {
  expect((await exportTripRow({ notes: '=1+1' })).notes).toBe("'=1+1");
});

it('writes a formula at the start of a list as text', async () => {
  expect((await exportTripRow({ calls: ['=1+1', 'Grunt'] })).calls).toBe("'=1+1|Grunt");
});

it('writes a negative longitude as a number', async () => {
  expect(await exportTripText({ lon: -91.75 })).toContain(',-91.75,');
});

it('joins a list with "|"', async () => {
  const files = await exportFiles({
    records: { sign: [createSignFixture({ types: ['rub', 'scrape', 'bed'] })] },
  });

  expect(parseRows(files['sign.csv'])[0].types).toBe('rub|scrape|bed');
});

it.each([
  [null, ''],
  [false, 'false'],
  [true, 'true'],
])('writes rattling %s as "%s"', async (rattling, expectedText) => {
  expect((await exportTripRow({ rattling })).rattling).toBe(expectedText);
});

it.each([
  ['2026-11-04T06:30:00.000Z', 'America/Denver', '2026-11-03T23:30:00-07:00'],
  ['2026-11-01T06:30:00.000Z', 'America/Chicago', '2026-11-01T01:30:00-05:00'],
  ['2026-11-01T07:30:00.000Z', 'America/Chicago', '2026-11-01T01:30:00-06:00'],
  ['2026-11-04T06:30:00.000Z', 'America/St_Johns', '2026-11-04T03:00:00-03:30'],
  ['2026-11-04T16:30:00.000Z', 'Pacific/Auckland', '2026-11-05T05:30:00+13:00'],
])('writes %s in %s as %s', async (startAt, timeZone, expectedText) => {
  expect((await exportTripRow({ startAt, timeZone })).startAt).toBe(expectedText);
});

it("writes the photo of a sighting at its own trip's offset", async () => {
  const trip = createTripFixture({ timeZone: 'America/Denver' });
  const sighting = createSightingFixture(trip);
  const files = await exportFiles({
    records: {
      trip: [trip, createTripFixture()],
      sighting: [sighting],
      photo: [createPhotoFixture('sighting', sighting)],
    },
  });

  expect(parseRows(files['photos.csv'])[0].takenAt).toBe('2026-11-03T06:05:00-07:00');
});

it("writes every time in every file at the trip's offset", async () => {
  const text = Object.values(await exportFiles({ tripCount: 1 })).join('');

  const offsets = [...text.matchAll(/T\d\d:\d\d:\d\d([^,\r]*)/g)].map(match => match[1]);
  expect(new Set(offsets)).toEqual(new Set(['-06:00']));
});

it("derives a trip's weatherId from its weather row", async () => {
  const trip = createTripFixture();
  const weather = createWeatherFixture(trip);
  const files = await exportFiles({ records: { trip: [trip, createTripFixture()], weather: [weather] } });

  expect(parseRows(files['trips.csv']).map(row => row.weatherId)).toEqual([weather.id, '']);
});

it("adds the moon of a trip's date", async () => {
  expect((await exportTripRow({ startAt: '2024-04-08T12:00:00.000Z' })).phaseName).toBe('New Moon');
});

it('lists each trip once, oldest first, across write batches', async () => {
  const dates = parseRows((await exportFiles({ tripCount: 520 }))['trips.csv']).map(row =>
    row.startAt.slice(0, 10),
  );

  expect(dates).toHaveLength(520);
  expect(dates).toEqual([...new Set(dates)].sort());
});

it('replaces the files of the previous export', async () => {
  const context = await createTestContext({ tripCount: 3 });

  await exportCsv(context, ignoreProgress);
  await exportCsv(context, ignoreProgress);

  const tripsPath = context.fileSharer.sharedPaths.findLast(path => path.endsWith('trips.csv'));
  expect(parseRows(readFileSync(tripsPath, 'utf8'))).toHaveLength(3);
});
