// Shapes shared by CSV export, backup and restore.
import type { EntityByTable, EntityTable } from './entities';

/** Receives the completed fraction of an operation, in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

export type RecordCounts = Record<EntityTable, number>;

export type JournalRecord = EntityByTable[EntityTable];

/** Consecutive records of one table. */
export type RecordBatch = {
  [Table in EntityTable]: { table: Table; records: EntityByTable[Table][] };
}[EntityTable];
