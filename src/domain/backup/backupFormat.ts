// The layout and limits of a backup. docs/data-formats.md describes them.
import { ENTITY_TABLES, type EntityTable, type IsoInstant } from '../../types/entities';
import type { RecordCounts } from '../../types/journalTransfer';

export const BACKUP_VERSION = 1;
export const MANIFEST_FILE_NAME = 'tinemark-backup.json';
export const RECORDS_PER_FILE = 500;

export const MAX_ARCHIVE_FILE_COUNT = 60_000;
export const MAX_ARCHIVE_GIGABYTES = 40;
/** Bounds memory, since a JSON file is read whole. RECORDS_PER_FILE records with the longest notes fit. */
export const MAX_JSON_FILE_MEGABYTES = 32;

export interface BackupManifest {
  version: number;
  createdAt: IsoInstant;
  recordCounts: RecordCounts;
}

export interface RecordFile {
  table: EntityTable;
  fileName: string;
  recordCount: number;
}

export function getRecordFileName(table: EntityTable, fileIndex: number): string {
  return `${table}-${fileIndex + 1}.json`;
}

/** Lists the record files of a backup, each table after the tables that it references. */
export function listRecordFiles(recordCounts: RecordCounts): RecordFile[] {
  return ENTITY_TABLES.flatMap(table =>
    Array.from({ length: Math.ceil(recordCounts[table] / RECORDS_PER_FILE) }, (_, fileIndex) => ({
      table,
      fileName: getRecordFileName(table, fileIndex),
      recordCount: Math.min(RECORDS_PER_FILE, recordCounts[table] - fileIndex * RECORDS_PER_FILE),
    })),
  );
}
