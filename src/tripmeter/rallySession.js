import { trackRepository, tripRepository } from '../database';
import { createEventLog, getEarliestT } from './eventLog';
import { getIdleExpiry } from './idle';
import { getReading } from './reading';
import { applyEvent, createTripState } from './tripState';

const UNDOABLE_TAP_TYPES = [
  'reset',
  'correct',
  'zero',
  'addUncountedDistance',
  'dismissUncountedDistance',
];

async function readHistory(connection, rally, beforeT, untilT) {
  const snapshot =
    (await tripRepository.readSnapshotBefore(connection, rally.id, beforeT)) ??
    createTripState(rally.startedAt);
  return {
    snapshot,
    ...(await tripRepository.readEvents(connection, rally.id, snapshot.t, untilT)),
  };
}

/** Reads what `createRallySession` needs to continue a stored rally. */
export async function readSessionData(connection, rally) {
  const latestT = Number.MAX_SAFE_INTEGER;
  return {
    rally,
    history: await readHistory(connection, rally, latestT, latestT),
    lastSequence: await tripRepository.readLastTapSequence(connection, rally.id),
  };
}

export function createSessionData(rally) {
  const history = { snapshot: createTripState(rally.startedAt), points: [], taps: [] };
  return { rally, history, lastSequence: 0 };
}

/**
 * Keeps the event log of one rally and mirrors each change to the database. An operation whose
 * time the log covers changes the state synchronously; only an older one reads the database first.
 */
export function createRallySession(sessionData, { database, pendingWrites, clock, onChange }) {
  const { rally } = sessionData;
  const log = createEventLog(sessionData.history);
  const undoStack = [];
  let lateFixes = [];
  let lastSequence = sessionData.lastSequence;
  /** Undoable taps up to this sequence are in the database and not in `undoStack`. */
  let storedUndoSequence = lastSequence;
  let lastFixReceivedAt = log.getState().lastValidFix?.t ?? null;

  const getCurrentReading = () => getReading(log.getState(), clock.now());

  async function extendLog(t) {
    const startT = log.getStartT();
    const history = await database.read((connection) => readHistory(connection, rally, t, startT));
    if (log.getStartT() === startT) log.prependHistory(history);
  }

  function changeLog(applyChange, tapChange) {
    const previous = log.getState();
    const changes = applyChange();
    if (!changes) return;

    const state = log.getState();
    if (state.lastValidFix?.t !== previous.lastValidFix?.t) lastFixReceivedAt = clock.now();
    const update = {
      ...changes,
      ...tapChange,
      reading: getCurrentReading(),
      gapCount: state.gapCount,
      lastFixAt: state.lastValidFix?.t ?? null,
      thumbnail: state.thumbnail === previous.thumbnail ? null : state.thumbnail.points,
      firstPositionChange:
        state.firstPosition === previous.firstPosition
          ? null
          : { from: previous.firstPosition, to: state.firstPosition },
    };
    pendingWrites.add(rally.id, (connection) =>
      tripRepository.writeTripUpdate(connection, rally.id, update),
    );
    onChange(changes.points);
  }

  async function addTap(fields) {
    lastSequence += 1;
    // The phone's clock can be set back, and no step exists before START to hold a tap.
    const t = Math.max(Math.round(fields.t ?? clock.now()), rally.startedAt);
    const tap = { ...fields, t, sequence: lastSequence };
    while (tap.t <= log.getStartT()) await extendLog(tap.t);
    if (UNDOABLE_TAP_TYPES.includes(tap.type)) undoStack.push(tap);
    changeLog(() => log.addEvents([tap]), { addedTap: tap });
  }

  async function readStoredUndoableTap() {
    const tap = await database.read((connection) =>
      tripRepository.readLatestTap(connection, rally.id, UNDOABLE_TAP_TYPES, storedUndoSequence),
    );
    if (tap) storedUndoSequence = tap.sequence - 1;
    return tap;
  }

  async function undoTap() {
    const tap = undoStack.pop() ?? (await readStoredUndoableTap());
    if (!tap) return;
    while (tap.t <= log.getStartT()) await extendLog(tap.t);
    changeLog(() => log.removeTap(tap), { removedTap: tap });
  }

  /** Ends a running rally whose idle timeout has expired by `t`, dated at the expiry. */
  function endIfIdle(t) {
    const expiryT = getIdleExpiry(log.getState().idle, t);
    if (expiryT === null || getCurrentReading().status !== 'running') return;
    addTap({ type: 'stop', endReason: 'auto_idle', t: Math.max(expiryT, log.getState().t) });
  }

  function addFixBatch(fixes) {
    if (fixes.length === 0) return;
    const { endedAt } = getCurrentReading();
    const fixesBeforeEnd = endedAt === null ? fixes : fixes.filter(({ t }) => t <= endedAt);
    changeLog(() => log.addEvents(fixesBeforeEnd));
  }

  function addCoveredFixes(fixes) {
    let batch = [];
    for (const fix of fixes.sort((a, b) => a.t - b.t)) {
      // Only the fixes before this one can show that the car has moved in the meantime.
      if (getIdleExpiry(log.getState().idle, fix.t) !== null) {
        addFixBatch(batch);
        batch = [];
        endIfIdle(fix.t);
      }
      batch.push(fix);
    }
    addFixBatch(batch);
  }

  /** A fix from before START changes nothing, so it is stored without replaying the rally. */
  function storeCachedFixes(fixes) {
    if (fixes.length === 0) return;
    const points = fixes.flatMap((fix) => applyEvent(createTripState(rally.startedAt), fix).points);
    pendingWrites.add(rally.id, (connection) =>
      trackRepository.upsertTrackPoints(connection, rally.id, points),
    );
  }

  /** Fixes older than the log wait in `lateFixes` for a read, and never hold up newer ones. */
  async function addFixes(fixes) {
    const olderFixes = fixes.filter(({ t }) => t <= log.getStartT());
    addCoveredFixes(fixes.filter(({ t }) => t > log.getStartT()));
    storeCachedFixes(olderFixes.filter(({ t }) => t < rally.startedAt));
    lateFixes = lateFixes.concat(olderFixes.filter(({ t }) => t >= rally.startedAt));

    while (getEarliestT(lateFixes) <= log.getStartT()) await extendLog(getEarliestT(lateFixes));
    addCoveredFixes(lateFixes.splice(0));
  }

  /** Returns the next page of counted points later than `afterT`, unwritten ones included. */
  async function readTrackPage(afterT) {
    let cursorT = afterT;
    while (cursorT < log.getStartT()) {
      const untilT = log.getStartT();
      const points = await database.read((connection) =>
        trackRepository.readCountedPage(connection, rally.id, cursorT, untilT),
      );
      if (points.length > 0) return points;
      cursorT = untilT;
    }
    return log.getCountedPointsAfter(cursorT);
  }

  return {
    rally,
    getState: () => ({ rally, trip: log.getState(), lastFixReceivedAt }),
    getReading: getCurrentReading,
    addTap,
    undoTap,
    addFixes,
    endIfIdle,
    readTrackPage,
    trimHistory: log.trimHistory,
  };
}
