// Reads and deletes the journal as a whole.
import { sql, type Selectable } from 'kysely';
import { splitIntoBatches } from '../domain/splitIntoBatches';
import {
  ENTITY_TABLES,
  type EntityByTable,
  type EntityTable,
  type IsoInstant,
  type Photo,
} from '../types/entities';
import type { RecordBatch, RecordCounts } from '../types/journalTransfer';
import { fromSightingRow, fromSignRow, fromSpotRow, fromTripRow, fromWeatherRow } from './rowMapping';
import type { JournalDatabase, JournalTables } from './tables';

interface TableReader<Table extends EntityTable> {
  sortColumn: keyof EntityByTable[Table] & string;
  fromRow(row: Selectable<JournalTables[Table]>): EntityByTable[Table];
}

const TABLE_READERS: { [Table in EntityTable]: TableReader<Table> } = {
  spot: { sortColumn: 'name', fromRow: fromSpotRow },
  trip: { sortColumn: 'startAt', fromRow: fromTripRow },
  weather: { sortColumn: 'observedAt', fromRow: fromWeatherRow },
  weatherPoint: { sortColumn: 'time', fromRow: row => row },
  sighting: { sortColumn: 'seenAt', fromRow: fromSightingRow },
  harvest: { sortColumn: 'harvestedAt', fromRow: row => row },
  sign: { sortColumn: 'foundAt', fromRow: fromSignRow },
  photo: { sortColumn: 'takenAt', fromRow: row => row },
};

// Most sort columns have no index, so the table is sorted once and then read by rowid.
async function listSortedRowIds(database: JournalDatabase, table: EntityTable): Promise<number[]> {
  const { rows } = await sql<{ rowId: number }>`select rowid as rowId from ${sql.table(table)}
    order by ${sql.ref(TABLE_READERS[table].sortColumn)}, rowid`.execute(database);
  return rows.map(row => row.rowId);
}

async function listRecordsByRowId<Table extends EntityTable>(
  database: JournalDatabase,
  table: Table,
  rowIds: number[],
): Promise<EntityByTable[Table][]> {
  const { sortColumn, fromRow } = TABLE_READERS[table];
  const { rows } = await sql<Selectable<JournalTables[Table]>>`select * from ${sql.table(table)}
    where rowid in (${sql.join(rowIds)}) order by ${sql.ref(sortColumn)}, rowid`.execute(database);
  return rows.map(fromRow);
}

/** Visits every record, parents first and oldest first. `batchIndex` starts at 0 in each table. */
export async function forEachRecordBatch(
  database: JournalDatabase,
  batchSize: number,
  visitBatch: (batch: RecordBatch, batchIndex: number) => Promise<void>,
): Promise<void> {
  for (const table of ENTITY_TABLES) {
    const rowIdBatches = splitIntoBatches(await listSortedRowIds(database, table), batchSize);
    for (const [batchIndex, rowIds] of rowIdBatches.entries()) {
      const records = await listRecordsByRowId(database, table, rowIds);
      await visitBatch({ table, records } as RecordBatch, batchIndex);
    }
  }
}

export function countRecords(database: JournalDatabase): Promise<RecordCounts> {
  return database
    .selectNoFrom(
      ENTITY_TABLES.map(table => sql<number>`(select count(*) from ${sql.table(table)})`.as(table)),
    )
    .executeTakeFirstOrThrow();
}

/** A null `createdAfter` counts every trip. */
export async function countTripsCreatedAfter(
  database: JournalDatabase,
  createdAfter: IsoInstant | null,
): Promise<number> {
  const { tripCount } = await database
    .selectFrom('trip')
    .select(sql<number>`count(*)`.as('tripCount'))
    .$if(createdAfter !== null, query => query.where('createdAt', '>', createdAfter))
    .executeTakeFirstOrThrow();
  return tripCount;
}

export async function mapWeatherIdsByTripId(database: JournalDatabase): Promise<Map<string, string>> {
  const rows = await database.selectFrom('weather').select(['tripId', 'id']).execute();
  return new Map(rows.map(row => [row.tripId, row.id]));
}

export function listPhotos(database: JournalDatabase): Promise<Photo[]> {
  return database.selectFrom('photo').selectAll().execute();
}

export async function deleteAllRows(database: JournalDatabase): Promise<void> {
  await database.transaction().execute(async transaction => {
    for (const table of [...ENTITY_TABLES, 'astro', 'draft'] as const) {
      await transaction.deleteFrom(table).execute();
    }
  });
}

/** Rewrites the database file without its free pages. */
export async function vacuumDatabase(database: JournalDatabase): Promise<void> {
  await sql`vacuum`.execute(database);
}
