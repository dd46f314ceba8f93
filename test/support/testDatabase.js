import { injectWriteFaults } from '../../dev/standIns/faultyConnection';
import { openNodeConnection } from '../../scripts/support/nodeSqlite';
import { createDatabase } from '../../src/database';

/** Real, in-memory SQLite, with switches for faults and a log of the queries that the app runs. */
export function createTestDatabase() {
  const connection = openNodeConnection();
  const faults = { failWrites: false, failReads: false };
  const queryLog = [];

  function observeReads(method) {
    return async (sql, parameters) => {
      if (faults.failReads) throw new Error('disk I/O error');
      const result = await connection[method](sql, parameters);
      queryLog.push({ sql, rowCount: [result ?? []].flat().length });
      return result;
    };
  }

  const database = createDatabase(async () => {
    return {
      ...injectWriteFaults(connection, () => faults.failWrites),
      getAllAsync: observeReads('getAllAsync'),
      getFirstAsync: observeReads('getFirstAsync'),
    };
  });

  return {
    database,
    connection,
    faults,
    queryLog,
    readTable: (table) => connection.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`),
  };
}

export async function countRowsByTable(connection) {
  const tables = await connection.getAllAsync(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowCounts = {};
  for (const { name } of tables) {
    const row = await connection.getFirstAsync(`SELECT COUNT(*) AS rowCount FROM ${name}`);
    rowCounts[name] = row.rowCount;
  }
  return rowCounts;
}
