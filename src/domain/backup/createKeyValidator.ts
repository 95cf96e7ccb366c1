import type { EntityTable } from '../../types/entities';
import type { JournalRecord, RecordBatch } from '../../types/journalTransfer';
import { BackupError } from './BackupError';

/** A field of a record, and the key `table.column=value` that it defines or references. */
type FieldKey = [fieldName: string, key: string];

function listUniqueKeys(table: EntityTable, record: JournalRecord): FieldKey[] {
  const keys: FieldKey[] = [['id', `${table}.id=${record.id}`]];
  if (table === 'weather' && 'tripId' in record) keys.push(['tripId', `weather.tripId=${record.tripId}`]);
  if ('fileUri' in record) keys.push(['fileUri', `photo.fileUri=${record.fileUri}`]);
  return keys;
}

// A photo's ownerId is not a foreign key in the database, so a valid backup can hold a photo of a deleted record.
function listForeignKeys(record: JournalRecord): FieldKey[] {
  const keys: FieldKey[] = [];
  if ('spotId' in record && record.spotId) keys.push(['spotId', `spot.id=${record.spotId}`]);
  if ('tripId' in record && record.tripId) keys.push(['tripId', `trip.id=${record.tripId}`]);
  if ('weatherId' in record) keys.push(['weatherId', `weather.id=${record.weatherId}`]);
  return keys;
}

/**
 * Returns a function that takes the batches of one backup, parents first. It throws when a record repeats a unique
 * key, or references a record that the backup lacks.
 */
export function createKeyValidator(): (batch: RecordBatch, fileName: string) => void {
  const definedKeys = new Set<string>();
  return ({ table, records }, fileName) => {
    records.forEach((record, recordIndex) => {
      const createError = (fieldName: string, message: string): BackupError =>
        new BackupError('invalidContent', message, { fileName, recordIndex, fieldName });
      for (const [fieldName, key] of listForeignKeys(record)) {
        if (!definedKeys.has(key)) throw createError(fieldName, `no record has ${key}`);
      }
      for (const [fieldName, key] of listUniqueKeys(table, record)) {
        if (definedKeys.has(key)) throw createError(fieldName, `two records have ${key}`);
        definedKeys.add(key);
      }
    });
  };
}
