import type { NitroSQLite } from 'react-native-nitro-sqlite';
import { createNitroSqlDriver } from '../nitroSqlDriver';

const STORED_ROWS = [{ name: 'Oak Ridge', notes: null }];

/** Like the library, it keeps one connection for the whole process and refuses to open a second. */
function createFakeSqlite() {
  let isOpen = false;
  const executeAsync = jest.fn(async () => ({ rows: { _array: STORED_ROWS } }));
  const open = jest.fn(() => {
    if (isOpen) throw new Error('Database tinemark.sqlite is already open.');
    isOpen = true;
    return { executeAsync };
  });
  const close = () => {
    isOpen = false;
  };
  return { open, executeAsync, sqlite: { open, native: { close } } as unknown as typeof NitroSQLite };
}

function throwOpenError(): never {
  throw new Error('unable to open database file');
}

describe('createNitroSqlDriver', () => {
  it('resolves with the rows of the statement', async () => {
    const driver = createNitroSqlDriver(createFakeSqlite().sqlite);

    expect(await driver.execute('SELECT name, notes FROM spots', [])).toEqual(STORED_ROWS);
  });

  it('binds the parameters in order', async () => {
    const { sqlite, executeAsync } = createFakeSqlite();

    await createNitroSqlDriver(sqlite).execute('SELECT ?, ?, ?', ["Dad's stand", 1.5, null]);

    expect(executeAsync).toHaveBeenCalledWith('SELECT ?, ?, ?', ["Dad's stand", 1.5, null]);
  });

  it('opens one connection in the journal directory for all statements', async () => {
    const { sqlite, open } = createFakeSqlite();
    const driver = createNitroSqlDriver(sqlite);

    await Promise.all([driver.execute('SELECT 1', []), driver.execute('SELECT 2', [])]);

    expect(open.mock.calls).toEqual([[{ name: 'tinemark.sqlite', location: 'journal' }]]);
  });

  it('rejects the first statement when the database cannot be opened', async () => {
    const { sqlite, open } = createFakeSqlite();
    open.mockImplementationOnce(throwOpenError);

    await expect(createNitroSqlDriver(sqlite).execute('SELECT 1', [])).rejects.toThrow('unable to open');
  });

  it('opens again after a failed open', async () => {
    const { sqlite, open } = createFakeSqlite();
    open.mockImplementationOnce(throwOpenError);
    const driver = createNitroSqlDriver(sqlite);
    await expect(driver.execute('SELECT 1', [])).rejects.toThrow();

    expect(await driver.execute('SELECT 1', [])).toEqual(STORED_ROWS);
  });

  it('replaces the connection that a previous JavaScript runtime left open', async () => {
    const { sqlite } = createFakeSqlite();
    await createNitroSqlDriver(sqlite).execute('SELECT 1', []);

    expect(await createNitroSqlDriver(sqlite).execute('SELECT 1', [])).toEqual(STORED_ROWS);
  });
});
