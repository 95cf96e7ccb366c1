import { z } from 'zod';
import { ENTITY_TABLES } from '../../types/entities';
import type { JournalRecord, RecordBatch } from '../../types/journalTransfer';
import { parseJsonText } from '../validation/parseJsonText';
import { BackupError, type BackupErrorLocation } from './BackupError';
import {
  BACKUP_VERSION,
  MANIFEST_FILE_NAME,
  MAX_ARCHIVE_FILE_COUNT,
  RECORDS_PER_FILE,
  type BackupManifest,
  type RecordFile,
} from './backupFormat';
import { instantSchema, RECORD_SCHEMAS } from './recordSchemas';

const versionSchema = z.object({ version: z.int().positive() });

const manifestSchema = versionSchema.extend({
  createdAt: instantSchema,
  recordCounts: z.record(
    z.enum(ENTITY_TABLES),
    z
      .int()
      .min(0)
      .max(MAX_ARCHIVE_FILE_COUNT * RECORDS_PER_FILE),
  ),
});

/** The error adds the first invalid field to `location`. */
function validateValue<Value>(
  value: unknown,
  schema: z.ZodType<Value>,
  location: BackupErrorLocation,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldName = result.error.issues[0]?.path.join('.');
  throw new BackupError('invalidContent', z.prettifyError(result.error), { ...location, fieldName });
}

function parseJsonFile<Value>(fileName: string, text: string, schema: z.ZodType<Value>): Value {
  // Windows editors add a byte order mark, which JSON.parse rejects.
  return validateValue(parseJsonText(text.replace(/^\uFEFF/, ''), z.unknown()), schema, { fileName });
}

export function parseManifest(text: string): BackupManifest {
  // The version is read first, because a later version may change every other field.
  const { version } = parseJsonFile(MANIFEST_FILE_NAME, text, versionSchema);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version must be at most ${BACKUP_VERSION}, received ${version}`);
  }
  return parseJsonFile(MANIFEST_FILE_NAME, text, manifestSchema);
}

export function parseRecordFile({ table, fileName, recordCount }: RecordFile, text: string): RecordBatch {
  const values = parseJsonFile(fileName, text, z.array(z.unknown()).length(recordCount));
  const records = values.map((value, recordIndex) =>
    validateValue<JournalRecord>(value, RECORD_SCHEMAS[table], { fileName, recordIndex }),
  );
  return { table, records } as RecordBatch;
}
