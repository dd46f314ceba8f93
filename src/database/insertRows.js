// Keeps a statement far below SQLite's limit on bound parameters.
const ROWS_PER_STATEMENT = 100;

/**
 * Inserts `rows`, whose keys are column names. `table`, the keys and `conflictClause` come from
 * the code; values are always bound as parameters.
 */
export async function insertRows(connection, table, rows, conflictClause = '') {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const page = rows.slice(start, start + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${table} (${columnList}) VALUES ${page.map(() => placeholders).join(', ')}
       ${conflictClause}`,
      page.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
