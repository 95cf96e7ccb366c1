import { z } from 'zod';
import { ENTITY_TABLES } from '../../types/entities';
import type { RecordBatch } from '../../types/journalTransfer';
import { parseJsonText } from '../validation/parseJsonText';
import { BackupError } from './BackupError';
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

function parseJsonFile<Value>(fileName: string, text: string, schema: z.ZodType<Value>): Value {
  // Windows editors add a byte order mark, which JSON.parse rejects.
  const value = parseJsonText(text.replace(/^\uFEFF/, ''), schema);
  if (value === null)
    throw new BackupError('invalidFile', `${fileName} is not JSON of the expected shape`, { fileName });
  return value;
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
  const records = values.map((value, recordIndex) => {
    const result = RECORD_SCHEMAS[table].safeParse(value);
    if (result.success) return result.data;
    const fieldName = result.error.issues[0]?.path[0]?.toString();
    throw new BackupError('invalidRecord', z.prettifyError(result.error), {
      fileName,
      recordIndex,
      fieldName,
    });
  });
  return { table, records } as RecordBatch;
}
