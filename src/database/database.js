import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations';

// secure_delete overwrites the pages of a deleted rally instead of leaving them readable.
const CONNECTION_SETUP = `
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
`;

/**
 * Passes every read and write through one queue, because expo-sqlite lets unrelated queries join
 * an open transaction. The connection opens and migrates on first use and is never closed.
 *
 * @param {() => Promise<import('expo-sqlite').SQLiteDatabase>} openConnection
 */
export function createDatabase(openConnection) {
  const mutex = new Mutex();
  let connection = null;
  let isMigrated = false;

  async function getConnection() {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.execAsync(CONNECTION_SETUP);
      await migrateDatabase(connection);
      isMigrated = true;
    }
    return connection;
  }

  function read(query) {
    return mutex.runExclusive(async () => query(await getConnection()));
  }

  /** Runs `update` in one transaction. */
  function write(update) {
    return read(() => connection.withTransactionAsync(() => update(connection)));
  }

  return { read, write };
}
