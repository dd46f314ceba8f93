import { createTables } from './001-createTables';

/** Append only: the position of a migration, counted from 1, is the schema version it produces. */
const MIGRATIONS = [createTables];

export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version - 1]);
      await connection.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
