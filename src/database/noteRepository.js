import { insertRows } from './insertRows';

/** Newest first. */
export function readNotes(connection, rallyId) {
  return connection.getAllAsync(
    'SELECT * FROM notes WHERE rallyId = ? ORDER BY createdAt DESC, rowid DESC',
    [rallyId],
  );
}

/**
 * An existing note keeps its position, distances and creation time. Removing its photo changes no
 * other field, not even `updatedAt`.
 */
export function upsertNote(connection, note) {
  return insertRows(
    connection,
    'notes',
    [note],
    `ON CONFLICT (id) DO UPDATE SET type = excluded.type, text = excluded.text,
       photoUri = excluded.photoUri,
       updatedAt = IIF(type = excluded.type AND text = excluded.text AND excluded.photoUri IS NULL,
         updatedAt, excluded.updatedAt)`,
  );
}

export async function deleteNote(connection, noteId) {
  await connection.runAsync('DELETE FROM notes WHERE id = ?', [noteId]);
}

/** Moves the notes that have no position, or the superseded first position `from`, to `to`. */
export async function moveToFirstPosition(connection, rallyId, { from, to }) {
  await connection.runAsync(
    `UPDATE notes SET lat = ?, lon = ?
     WHERE rallyId = ? AND (lat IS NULL OR (lat = ? AND lon = ?))`,
    [to.lat, to.lon, rallyId, from?.lat ?? null, from?.lon ?? null],
  );
}

export async function readPhotoFileNames(connection) {
  const rows = await connection.getAllAsync('SELECT photoUri FROM notes WHERE photoUri NOT NULL');
  return rows.map(({ photoUri }) => photoUri);
}
