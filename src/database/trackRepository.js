import { insertRows } from './insertRows';

/** Small enough that processing one page never blocks the JavaScript thread for long. */
const PAGE_SIZE = 1000;

function toTrackPoint(row) {
  return { ...row, counted: row.counted === 1 };
}

export function upsertTrackPoints(connection, rallyId, points) {
  return insertRows(
    connection,
    'track_points',
    points.map((point) => ({ rallyId, ...point, counted: point.counted ? 1 : 0 })),
    `ON CONFLICT (rallyId, t)
     DO UPDATE SET counted = excluded.counted, segmentIndex = excluded.segmentIndex`,
  );
}

/** Returns all points with `afterT < t <= untilT`. */
export async function readTrackRange(connection, rallyId, afterT, untilT) {
  const rows = await connection.getAllAsync(
    `SELECT t, lat, lon, accuracyM, speedMps, segmentIndex, counted
     FROM track_points WHERE rallyId = ? AND t > ? AND t <= ? ORDER BY t`,
    [rallyId, afterT, untilT],
  );
  return rows.map(toTrackPoint);
}

/** Returns the next page of counted points with `afterT < t <= untilT`. */
export function readCountedPage(connection, rallyId, afterT, untilT = Number.MAX_SAFE_INTEGER) {
  return connection.getAllAsync(
    `SELECT t, lat, lon, segmentIndex FROM track_points
     WHERE rallyId = ? AND t > ? AND t <= ? AND counted = 1 ORDER BY t LIMIT ${PAGE_SIZE}`,
    [rallyId, afterT, untilT],
  );
}

/** Returns the next page of points later than `afterT`, counted or not. */
export async function readTrackPage(connection, rallyId, afterT) {
  const rows = await connection.getAllAsync(
    `SELECT id, t, lat, lon, accuracyM, speedMps, counted, segmentIndex
     FROM track_points WHERE rallyId = ? AND t > ? ORDER BY t LIMIT ${PAGE_SIZE}`,
    [rallyId, afterT],
  );
  return rows.map(toTrackPoint);
}
