import { insertRows } from './insertRows';

/** Newest first. */
export function readNotes(connection, rallyId) {
  return connection.getAllAsync(
    'SELECT * FROM notes WHERE rallyId = ? ORDER BY createdAt DESC, rowid DESC',
    [rallyId],
  );
}

/** An existing note keeps its position, distances and creation time. */
export function upsertNote(connection, note) {
  return insertRows(
    connection,
    'notes',
    [note],
    `ON CONFLICT (id) DO UPDATE SET type = excluded.type, text = excluded.text,
       photoUri = excluded.photoUri, updatedAt = excluded.updatedAt`,
  );
}

export async function deleteNote(connection, noteId) {
  await connection.runAsync('DELETE FROM notes WHERE id = ?', [noteId]);
}

/** Pins the notes that were written before the rally's first valid fix. */
export async function fillMissingPositions(connection, rallyId, { lat, lon }) {
  await connection.runAsync('UPDATE notes SET lat = ?, lon = ? WHERE rallyId = ? AND lat IS NULL', [
    lat,
    lon,
    rallyId,
  ]);
}

export async function readPhotoFileNames(connection) {
  const rows = await connection.getAllAsync('SELECT photoUri FROM notes WHERE photoUri NOT NULL');
  return rows.map(({ photoUri }) => photoUri);
}
