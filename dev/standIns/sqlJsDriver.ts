import type { Database, Statement } from 'sql.js';
import type { SqlDriver, SqlRow, SqlValue } from '../../src/types/capabilities/storage';
import type { Scenario } from '../scenario';

// sql.js has these, but the phone's SQLite build does not.
const UNSUPPORTED_SQL_PATTERN =
  /\b(floor|ceil|ceiling|sqrt|pow|power|a?sin|a?cos|a?tan|ln|log|exp|pi|mod)\s*\(|using fts/i;

export const WRITE_STATEMENT_PATTERN = /^\s*(insert|replace|update|delete|create|vacuum)/i;

/** Reads the column names once, where getAsObject would decode them for every row. */
function readRows(statement: Statement): SqlRow[] {
  const columnNames = statement.getColumnNames();
  const rows: SqlRow[] = [];
  while (statement.step()) {
    const values = statement.get() as SqlValue[];
    const row: SqlRow = {};
    columnNames.forEach((name, index) => (row[name] = values[index] ?? null));
    rows.push(row);
  }
  return rows;
}

export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async execute(sql, parameters) {
      if (UNSUPPORTED_SQL_PATTERN.test(sql))
        throw new Error(`nitro-sqlite does not support this SQL: ${sql}`);
      const statement = database.prepare(sql, [...parameters]);
      try {
        return readRows(statement);
      } finally {
        statement.free();
      }
    },
  };
}

/** Adds the failures that `scenario.storage` selects. */
export function createScenarioSqlDriver(driver: SqlDriver, scenario: Scenario): SqlDriver {
  return {
    async execute(sql, parameters) {
      if (scenario.storage === 'unreadable') throw new Error('disk I/O error');
      if (scenario.storage === 'full' && WRITE_STATEMENT_PATTERN.test(sql))
        throw new Error('database or disk is full');
      return driver.execute(sql, parameters);
    },
  };
}
