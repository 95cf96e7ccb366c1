import { Kysely, Migrator, sql } from 'kysely';
import type { SqlDriver } from '../types/capabilities/storage';
import { createSqlDialect } from './createSqlDialect';
import * as createTables from './migrations/0001-createTables';
import * as createSummaryTriggers from './migrations/0002-createSummaryTriggers';
import type { JournalDatabase } from './tables';

const MIGRATIONS = { '0001-createTables': createTables, '0002-createSummaryTriggers': createSummaryTriggers };

/** Applies the pending migrations in one transaction. On failure it rejects and leaves the records unchanged. */
export async function openJournalDatabase(sqlDriver: SqlDriver): Promise<JournalDatabase> {
  const database: JournalDatabase = new Kysely({ dialect: createSqlDialect(sqlDriver) });
  await sql`pragma foreign_keys = on`.execute(database);
  await sql`pragma secure_delete = on`.execute(database);
  // An Android app cannot write to any of SQLite's default temporary directories.
  await sql`pragma temp_store = memory`.execute(database);
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  return database;
}
