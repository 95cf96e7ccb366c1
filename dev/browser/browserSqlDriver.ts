import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { DATABASE_FILE_NAME, JOURNAL_DIRECTORY } from '../../src/data/storageLayout';
import type { SqlDriver } from '../../src/types/capabilities/storage';
import { createSqlJsDriver, WRITE_STATEMENT_PATTERN } from '../standIns/sqlJsDriver';
import type { BrowserFileStore } from './browserFileStore';

/** sql.js runs in memory. With `isPersistent`, the database file is written after each commit. */
export async function createBrowserSqlDriver(
  fileStore: BrowserFileStore,
  isPersistent: boolean,
): Promise<SqlDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  if (!isPersistent) return createSqlJsDriver(new Database());

  const path = `${fileStore.documentsDirectory}/${JOURNAL_DIRECTORY}/${DATABASE_FILE_NAME}`;
  const fileBytes = (await fileStore.checkExists(path))
    ? new Uint8Array(await fileStore.readBlob(path).arrayBuffer())
    : null;
  const database = new Database(fileBytes);
  const driver = createSqlJsDriver(database);
  const pragmaStatements = new Set<string>();
  let isInTransaction = false;
  let hasUnsavedWrite = false;

  return {
    async execute(sql, parameters) {
      const rows = await driver.execute(sql, parameters);
      if (sql.startsWith('pragma')) pragmaStatements.add(sql);
      if (['begin', 'commit', 'rollback'].includes(sql)) isInTransaction = sql === 'begin';
      hasUnsavedWrite ||= WRITE_STATEMENT_PATTERN.test(sql);
      if (hasUnsavedWrite && !isInTransaction) {
        hasUnsavedWrite = false;
        const blob = new Blob([database.export() as Uint8Array<ArrayBuffer>]);
        // export() reopens the connection, which resets its pragmas.
        pragmaStatements.forEach(statement => database.run(statement));
        await fileStore.writeBlob(path, blob);
      }
      return rows;
    },
  };
}
