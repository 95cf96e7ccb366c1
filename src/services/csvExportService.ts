import { countRecords, forEachRecordBatch, mapWeatherIdsByTripId } from '../db/journalRepository';
import { CSV_LAYOUTS } from '../domain/csv/csvLayouts';
import { formatCsvHeader, formatCsvRows, toCsvRow, toCsvTrip } from '../domain/csv/formatCsv';
import { createProgressCounter } from '../domain/progress';
import { sumRecordCounts } from '../domain/recordCounts';
import { ENTITY_TABLES, type EntityTable } from '../types/entities';
import type { JournalRecord, ProgressListener } from '../types/journalTransfer';
import type { ServiceContext } from './serviceContext';
import { resetTransferDirectory } from './transferDirectories';

const ROWS_PER_WRITE = 500;

function getParentId(record: JournalRecord): string | null {
  if ('tripId' in record) return record.tripId;
  if ('weatherId' in record) return record.weatherId;
  return 'ownerId' in record ? record.ownerId : null;
}

/** Returns a function that takes records parents first, and gives each its own time zone or its parent's. */
function createTimeZoneResolver(): (record: JournalRecord) => string {
  const timeZoneById = new Map<string | null, string>();
  return record => {
    const timeZone =
      'timeZone' in record ? record.timeZone : (timeZoneById.get(getParentId(record)) ?? 'UTC');
    timeZoneById.set(record.id, timeZone);
    return timeZone;
  };
}

/**
 * Writes one CSV file per table and opens the share sheet. The files stay until the next export, because on Android
 * the receiving app can still be reading them after the sheet closes.
 */
export async function exportCsv(
  { database, fileStore, fileSharer }: ServiceContext,
  onProgress: ProgressListener,
): Promise<void> {
  const directory = await resetTransferDirectory(fileStore, 'export');
  const getCsvPath = (table: EntityTable): string => `${directory}/${CSV_LAYOUTS[table].fileName}`;
  for (const table of ENTITY_TABLES) await fileStore.writeText(getCsvPath(table), formatCsvHeader(table));

  await database.transaction().execute(async transaction => {
    const addProgress = createProgressCounter(sumRecordCounts(await countRecords(transaction)), onProgress);
    const weatherIdByTripId = await mapWeatherIdsByTripId(transaction);
    const resolveTimeZone = createTimeZoneResolver();
    await forEachRecordBatch(transaction, ROWS_PER_WRITE, async ({ table, records }) => {
      const csvRecords =
        table === 'trip'
          ? records.map(trip => toCsvTrip(trip, weatherIdByTripId.get(trip.id) ?? null))
          : records;
      const rows = csvRecords.map(record => toCsvRow(table, record, resolveTimeZone(record)));
      await fileStore.appendText(getCsvPath(table), formatCsvRows(rows));
      addProgress(rows.length);
    });
  });
  await fileSharer.shareFiles(ENTITY_TABLES.map(getCsvPath));
}
