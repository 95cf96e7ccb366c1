import type { NitroSQLite, NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { DATABASE_FILE_NAME, JOURNAL_DIRECTORY } from '../data/storageLayout';
import type { SqlDriver, SqlRow } from '../types/capabilities/storage';

type SqliteLibrary = Pick<typeof NitroSQLite, 'open' | 'native'>;

function openConnection(sqlite: SqliteLibrary): NitroSQLiteConnection {
  const options = { name: DATABASE_FILE_NAME, location: JOURNAL_DIRECTORY };
  try {
    return sqlite.open(options);
  } catch (error) {
    // A native connection lives as long as the process, so it survives a reload of the JavaScript runtime.
    if (!String(error).includes('is already open')) throw error;
    sqlite.native.close(options.name);
    return sqlite.open(options);
  }
}

export function createNitroSqlDriver(sqlite: SqliteLibrary): SqlDriver {
  let connection: NitroSQLiteConnection | undefined;
  return {
    async execute(sql, parameters) {
      // Opening on first use lets a failure reach the recovery screen, and lets a retry open again.
      connection ??= openConnection(sqlite);
      const { rows } = await connection.executeAsync(sql, [...parameters]);
      // Each read of the `results` getter converts every row from C++ again; `_array` is already converted.
      return rows._array as SqlRow[];
    },
  };
}
