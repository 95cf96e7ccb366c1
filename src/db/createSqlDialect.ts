import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import type { SqlDriver, SqlValue } from '../types/capabilities/storage';

class TransactionalDdlAdapter extends SqliteAdapter {
  // Kysely's migrator uses a transaction only when this is true.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function createConnection(sqlDriver: SqlDriver): DatabaseConnection {
  return {
    executeQuery: async ({ sql, parameters }) => ({
      rows: (await sqlDriver.execute(sql, parameters as SqlValue[])) as never[],
    }),
    streamQuery: () => {
      throw new Error('SqlDriver does not support streamQuery');
    },
  };
}

function createKyselyDriver(sqlDriver: SqlDriver): Driver {
  const connection = createConnection(sqlDriver);
  // There is one connection, so a mutex keeps other statements out of an open transaction.
  let lastLock = Promise.resolve();
  const releaseQueue: (() => void)[] = [];

  return {
    async init() {},
    async destroy() {},
    async acquireConnection() {
      const previousLock = lastLock;
      lastLock = new Promise(resolve => releaseQueue.push(resolve));
      await previousLock;
      return connection;
    },
    async releaseConnection() {
      releaseQueue.shift()?.();
    },
    async beginTransaction() {
      await sqlDriver.execute('begin', []);
    },
    async commitTransaction() {
      await sqlDriver.execute('commit', []);
    },
    async rollbackTransaction() {
      try {
        await sqlDriver.execute('rollback', []);
      } catch (error) {
        // After SQLITE_FULL the transaction is already rolled back; rethrowing would mask that error.
        if (!String(error).includes('no transaction is active')) throw error;
      }
    },
  };
}

export function createSqlDialect(sqlDriver: SqlDriver): Dialect {
  return {
    createAdapter: () => new TransactionalDdlAdapter(),
    createDriver: () => createKyselyDriver(sqlDriver),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
