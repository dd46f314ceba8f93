import { openNodeConnection } from '../../scripts/support/nodeSqlite';
import { createDatabase, rallyRepository } from '../../src/database';
import { migrateDatabase } from '../../src/database/migrations';
import { countRowsByTable, createTestDatabase } from '../support/testDatabase';
import { recordCompleteRally } from '../support/testRally';

const RALLY = { id: 'first', name: 'First', startedAt: 0, mode: 'normal', layout: 'driver' };

describe('migrations', () => {
  const CREATE = 'CREATE TABLE items (name); INSERT INTO items VALUES (1)';
  const EXTEND = 'ALTER TABLE items ADD COLUMN size';

  it('runs only the migrations that the database has not had', async () => {
    const connection = openNodeConnection();
    await migrateDatabase(connection, [CREATE]);

    await migrateDatabase(connection, [CREATE, EXTEND]);

    expect(await connection.getAllAsync('SELECT * FROM items')).toEqual([{ name: 1, size: null }]);
  });

  it('rolls a failed migration back whole', async () => {
    const connection = openNodeConnection();

    await expect(migrateDatabase(connection, [CREATE, `${EXTEND}; INVALID`])).rejects.toThrow();

    expect(await connection.getAllAsync('SELECT * FROM items')).toEqual([{ name: 1 }]);
    expect(await connection.getFirstAsync('PRAGMA user_version')).toEqual({ user_version: 1 });
  });

  it('refuses a database from a newer version', async () => {
    const connection = openNodeConnection();
    await connection.execAsync('PRAGMA user_version = 99');

    await expect(createDatabase(async () => connection).read(() => null)).rejects.toThrow(/99/);
  });
});

it('allows only one active rally', async () => {
  const { database } = createTestDatabase();
  const insertRally = (id) =>
    database.write((connection) => rallyRepository.insertRally(connection, { ...RALLY, id }));
  await insertRally('first');

  await expect(insertRally('second')).rejects.toThrow(/UNIQUE/);
});

it('does not let a read join a transaction that is rolled back', async () => {
  const { database } = createTestDatabase();
  const failingWrite = database.write(async (connection) => {
    await rallyRepository.insertRally(connection, RALLY);
    throw new Error('Write interrupted');
  });

  const [, { value: rallyIds }] = await Promise.allSettled([
    failingWrite,
    database.read(rallyRepository.readRallyIds),
  ]);

  expect(rallyIds).toEqual([]);
});

it('stores a name that looks like SQL as text', async () => {
  const name = `'); DROP TABLE rallies; --`;

  const { readTable } = await recordCompleteRally({ name });

  expect(await readTable('rallies')).toMatchObject([{ name }]);
});

describe('deleting a rally', () => {
  const deleteRally = ({ database, id }) =>
    database.write((connection) => rallyRepository.deleteRally(connection, id));

  it('leaves no row of it in any table', async () => {
    const rally = await recordCompleteRally();
    expect(Object.values(await countRowsByTable(rally.connection))).not.toContain(0);

    await deleteRally(rally);

    expect(new Set(Object.values(await countRowsByTable(rally.connection)))).toEqual(new Set([0]));
  });

  it('leaves other rallies untouched', async () => {
    const storage = createTestDatabase();
    await recordCompleteRally({ storage });
    const rowCounts = await countRowsByTable(storage.connection);

    await deleteRally(await recordCompleteRally({ storage }));

    expect(await countRowsByTable(storage.connection)).toEqual({ ...rowCounts, trip_snapshots: 0 });
  });
});
