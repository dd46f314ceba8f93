import { insertRows } from './insertRows';
import { moveToFirstPosition } from './noteRepository';
import { finishRunningRuns } from './regularityRepository';
import { readTrackRange, upsertTrackPoints } from './trackRepository';

const TAP_COLUMNS = 'sequence, t, type, target, deltaM, valueM, endReason';

export async function readSnapshotBefore(connection, rallyId, beforeT) {
  const row = await connection.getFirstAsync(
    'SELECT state FROM trip_snapshots WHERE rallyId = ? AND t < ? ORDER BY t DESC LIMIT 1',
    [rallyId, beforeT],
  );
  return row && JSON.parse(row.state);
}

/** Returns the track points and taps with `afterT < t <= untilT`. */
export async function readEvents(connection, rallyId, afterT, untilT) {
  return {
    points: await readTrackRange(connection, rallyId, afterT, untilT),
    taps: await connection.getAllAsync(
      `SELECT ${TAP_COLUMNS} FROM taps WHERE rallyId = ? AND t > ? AND t <= ?`,
      [rallyId, afterT, untilT],
    ),
  };
}

export async function readLastTapSequence(connection, rallyId) {
  const row = await connection.getFirstAsync(
    'SELECT MAX(sequence) AS sequence FROM taps WHERE rallyId = ?',
    [rallyId],
  );
  return row.sequence ?? 0;
}

export function readLatestTap(connection, rallyId, types, maxSequence) {
  return connection.getFirstAsync(
    `SELECT ${TAP_COLUMNS} FROM taps
     WHERE rallyId = ? AND sequence <= ? AND type IN (SELECT value FROM json_each(?))
     ORDER BY sequence DESC LIMIT 1`,
    [rallyId, maxSequence, JSON.stringify(types)],
  );
}

export function readTaps(connection, rallyId) {
  return connection.getAllAsync(
    `SELECT ${TAP_COLUMNS} FROM taps WHERE rallyId = ? ORDER BY sequence`,
    [rallyId],
  );
}

export function readIntervalResets(connection, rallyId) {
  return connection.getAllAsync(
    'SELECT id, t, totalMAt FROM interval_resets WHERE rallyId = ? ORDER BY t, tapSequence',
    [rallyId],
  );
}

export function readCorrections(connection, rallyId) {
  return connection.getAllAsync(
    'SELECT id, t, target, deltaM FROM corrections WHERE rallyId = ? ORDER BY t, tapSequence',
    [rallyId],
  );
}

async function writeTapChange(connection, rallyId, { addedTap, removedTap }) {
  if (addedTap) await insertRows(connection, 'taps', [{ rallyId, ...addedTap }]);
  if (removedTap) {
    await connection.runAsync('DELETE FROM taps WHERE rallyId = ? AND sequence = ?', [
      rallyId,
      removedTap.sequence,
    ]);
  }
}

async function writeTapResult(connection, rallyId, { sequence, t, resetTotalM, corrections }) {
  const tapKey = { rallyId, tapSequence: sequence, t };
  if (resetTotalM !== null) {
    await insertRows(
      connection,
      'interval_resets',
      [{ ...tapKey, totalMAt: resetTotalM }],
      'ON CONFLICT (rallyId, tapSequence) DO UPDATE SET totalMAt = excluded.totalMAt',
    );
  }
  await connection.runAsync('DELETE FROM corrections WHERE rallyId = ? AND tapSequence = ?', [
    rallyId,
    sequence,
  ]);
  const rows = corrections.map((correction) => ({ ...tapKey, ...correction }));
  await insertRows(connection, 'corrections', rows);
}

async function writeSnapshots(connection, rallyId, { snapshots, replayedFromT }) {
  if (replayedFromT !== null) {
    await connection.runAsync('DELETE FROM trip_snapshots WHERE rallyId = ? AND t >= ?', [
      rallyId,
      replayedFromT,
    ]);
  }
  await insertRows(
    connection,
    'trip_snapshots',
    snapshots.map((state) => ({ rallyId, t: state.t, state: JSON.stringify(state) })),
    'ON CONFLICT (rallyId, t) DO UPDATE SET state = excluded.state',
  );
}

async function writeRallyTotals(connection, rallyId, { reading, gapCount, lastFixAt, thumbnail }) {
  await connection.runAsync(
    `UPDATE rallies SET status = ?, endedAt = ?, endReason = ?, totalM = ?, intervalM = ?,
       measuredM = ?, excludedM = ?, movingMs = ?, pauseCount = ?, gapCount = ?, lastFixAt = ?,
       thumbnail = COALESCE(?, thumbnail)
     WHERE id = ?`,
    [
      reading.status,
      reading.endedAt,
      reading.endReason,
      reading.totalM,
      reading.intervalM,
      reading.measuredM,
      reading.excludedM,
      reading.movingMs,
      reading.pauseCount,
      gapCount,
      lastFixAt,
      thumbnail && JSON.stringify(thumbnail),
      rallyId,
    ],
  );
}

/** Stores one change of the event log with every row that derives from it. */
export async function writeTripUpdate(connection, rallyId, update) {
  await upsertTrackPoints(connection, rallyId, update.points);
  await writeTapChange(connection, rallyId, update);
  for (const result of update.tapResults) await writeTapResult(connection, rallyId, result);
  await writeSnapshots(connection, rallyId, update);
  await writeRallyTotals(connection, rallyId, update);
  if (update.firstPositionChange) {
    await moveToFirstPosition(connection, rallyId, update.firstPositionChange);
  }
  if (update.addedTap?.type === 'stop') await finishRunningRuns(connection, rallyId);
}

export async function countTotalCorrections(connection, rallyId) {
  const { correctionCount } = await connection.getFirstAsync(
    `SELECT COUNT(*) AS correctionCount FROM corrections WHERE rallyId = ? AND target = 'total'`,
    [rallyId],
  );
  return correctionCount;
}
