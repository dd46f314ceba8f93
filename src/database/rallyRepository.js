import { insertRows } from './insertRows';

export async function insertRally(connection, rally) {
  // Snapshots only speed up the replay of the rally being recorded.
  await connection.runAsync('DELETE FROM trip_snapshots');
  await insertRows(connection, 'rallies', [{ ...rally, status: 'running' }]);
}

export function readActiveRally(connection) {
  return connection.getFirstAsync(
    `SELECT id, name, startedAt, mode, layout FROM rallies WHERE status <> 'ended'`,
  );
}

export function readRally(connection, rallyId) {
  return connection.getFirstAsync('SELECT * FROM rallies WHERE id = ?', [rallyId]);
}

/** Newest first. `thumbnail` stays JSON text, so that only the rows on screen are parsed. */
export function readRallyList(connection) {
  return connection.getAllAsync(
    `SELECT id, name, status, startedAt, totalM, movingMs, thumbnail
     FROM rallies ORDER BY startedAt DESC, rowid DESC`,
  );
}

export async function readStorageSummary(connection) {
  const totals = await connection.getFirstAsync(
    `SELECT COUNT(*) AS rallyCount, TOTAL(totalM) AS totalM,
       (SELECT COUNT(photoUri) FROM notes) AS photoCount
     FROM rallies`,
  );
  const latestRally = await connection.getFirstAsync(
    `SELECT id, name, endedAt, endReason
     FROM rallies ORDER BY startedAt DESC, rowid DESC LIMIT 1`,
  );
  return { ...totals, latestRally };
}

export async function readRallyIds(connection) {
  const rows = await connection.getAllAsync('SELECT id FROM rallies');
  return rows.map(({ id }) => id);
}

export async function renameRally(connection, rallyId, name) {
  await connection.runAsync('UPDATE rallies SET name = ? WHERE id = ?', [name, rallyId]);
}

export async function updateCockpitView(connection, rallyId, { mode, layout }) {
  await connection.runAsync('UPDATE rallies SET mode = ?, layout = ? WHERE id = ?', [
    mode,
    layout,
    rallyId,
  ]);
}

/** Every other table cascades from `rallies`. */
export async function deleteRally(connection, rallyId) {
  await connection.runAsync('DELETE FROM rallies WHERE id = ?', [rallyId]);
}
