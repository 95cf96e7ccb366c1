import { sql } from 'kysely';
import type { EntityTable } from '../types/entities';
import type { JournalRecord, RecordBatch } from '../types/journalTransfer';
import type { JournalDatabase } from './tables';

/** Returns the records whose value in the unique `column` is in no row of `table`. */
async function excludeStoredRecords<Column extends string, Entity extends Record<Column, string>>(
  database: JournalDatabase,
  table: EntityTable,
  column: Column,
  records: Entity[],
): Promise<Entity[]> {
  if (records.length === 0) return records;
  const { rows } = await sql<{ value: string }>`select ${sql.ref(column)} as value from ${sql.table(table)}
    where ${sql.ref(column)} in (${sql.join(records.map(record => record[column]))})`.execute(database);
  const storedValues = new Set(rows.map(row => row.value));
  return records.filter(record => !storedValues.has(record[column]));
}

/** Returns a function that takes the batches of one backup, parents first, and keeps the records that `database` lacks. */
export function createNewRecordFilter(
  database: JournalDatabase,
): (batch: RecordBatch) => Promise<RecordBatch> {
  const newWeatherIds = new Set<string>();

  async function excludeConflicts(batch: RecordBatch): Promise<RecordBatch> {
    switch (batch.table) {
      case 'weather': {
        const records = await excludeStoredRecords(database, 'weather', 'tripId', batch.records);
        records.forEach(weather => newWeatherIds.add(weather.id));
        return { ...batch, records };
      }
      case 'weatherPoint':
        // Adding points to a stored reading would mix two timelines.
        return { ...batch, records: batch.records.filter(point => newWeatherIds.has(point.weatherId)) };
      case 'photo':
        return { ...batch, records: await excludeStoredRecords(database, 'photo', 'fileUri', batch.records) };
      default:
        return batch;
    }
  }

  return async ({ table, records }) => {
    const newRecords = await excludeStoredRecords<'id', JournalRecord>(database, table, 'id', records);
    return excludeConflicts({ table, records: newRecords } as RecordBatch);
  };
}
