/** Wraps a SQLite connection so that every write fails while `isFailing()` is true. */
export function injectWriteFaults(connection, isFailing) {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirstAsync: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
    async runAsync(sql, parameters = []) {
      if (isFailing()) throw new Error('database or disk is full');
      return connection.runAsync(sql, parameters);
    },
  };
}
