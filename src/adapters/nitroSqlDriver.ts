import type { open } from 'react-native-nitro-sqlite';
import { DATABASE_FILE_NAME, JOURNAL_DIRECTORY } from '../data/storageLayout';
import type { SqlDriver, SqlRow } from '../types/capabilities/storage';

export function createNitroSqlDriver(openConnection: typeof open): SqlDriver {
  let connection: ReturnType<typeof open> | undefined;
  return {
    async execute(sql, parameters) {
      // Opening on first use lets a failure reach the recovery screen, and lets a retry open again.
      connection ??= openConnection({ name: DATABASE_FILE_NAME, location: JOURNAL_DIRECTORY });
      const { results } = await connection.executeAsync(sql, [...parameters]);
      return results as SqlRow[];
    },
  };
}
