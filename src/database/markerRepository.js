import { insertRows } from './insertRows';

/** Oldest first. */
export function readMarkers(connection, rallyId) {
  return connection.getAllAsync(
    'SELECT * FROM markers WHERE rallyId = ? ORDER BY createdAt, rowid',
    [rallyId],
  );
}

export function insertMarker(connection, marker) {
  return insertRows(connection, 'markers', [marker]);
}

export async function labelMarker(connection, markerId, label) {
  await connection.runAsync('UPDATE markers SET label = ? WHERE id = ?', [label, markerId]);
}

export async function deleteMarker(connection, markerId) {
  await connection.runAsync('DELETE FROM markers WHERE id = ?', [markerId]);
}
