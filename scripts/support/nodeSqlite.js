import { Database } from 'node-sqlite3-wasm';

/** Opens real SQLite in Node, behind the part of expo-sqlite's async API that the app uses. */
export function openNodeConnection(path = ':memory:', options = {}) {
  const database = new Database(path, options);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => database.close(),
  };
}
