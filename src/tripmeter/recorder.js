import EventEmitter from 'eventemitter3';

import { createPendingWrites, rallyRepository } from '../database';
import { memoizeAsync } from '../memoizeAsync';
import { getEarliestT } from './eventLog';
import { normalizeFix } from './fixEvaluation';
import { getIdleExpiry } from './idle';
import { createRallySession, createSessionData, readSessionData } from './rallySession';

/** A second tap this soon after the first is unintended. */
const DOUBLE_TAP_MS = 300;
// A fix dated further ahead is corrupt, and would advance the stage time or end the rally.
const MAX_CLOCK_SKEW_MS = 120_000;

export function isDoubleTap(previousT, t) {
  return previousT !== null && Math.abs(t - previousT) <= DOUBLE_TAP_MS;
}

/**
 * Runs the tripmeter rules for the current rally. There is one recorder per JavaScript runtime,
 * and it needs neither React nor Redux, because Android runs the location task without them.
 *
 * Taps resolve to false when they are ignored. They never wait for a write.
 *
 * `events` emits `change`, and `track` with the time of the earliest new or revised track point.
 */
export function createRecorder({ database, clock, generateId }) {
  const events = new EventEmitter();
  const pendingWrites = createPendingWrites(database);
  /** An ended rally stays here until the next one starts, so that it still takes late fixes. */
  let session = null;
  /** Fixes that wait for the active rally to load. */
  let unappliedFixes = [];

  function handleSessionChange(points) {
    events.emit('change');
    if (points.length > 0) events.emit('track', getEarliestT(points));
  }

  function setSession(sessionData) {
    const dependencies = { database, pendingWrites, clock, onChange: handleSessionChange };
    session = sessionData && createRallySession(sessionData, dependencies);
    events.emit('change');
  }

  async function loadActiveRally() {
    const sessionData = await database.read(async (connection) => {
      const rally = await rallyRepository.readActiveRally(connection);
      return rally && readSessionData(connection, rally);
    });
    setSession(sessionData);
  }

  /** Loads the active rally once. A failed attempt is repeated by the next call. */
  const open = memoizeAsync(loadActiveRally);

  function isActive() {
    return session !== null && session.getReading().status !== 'ended';
  }

  function checkIdle() {
    session?.endIfIdle(clock.now());
  }

  function isLocationNeeded() {
    return isActive() && getIdleExpiry(session.getState().trip.idle, clock.now()) === null;
  }

  async function recordFixes(locations) {
    const latestT = clock.now() + MAX_CLOCK_SKEW_MS;
    const fixes = locations.map(normalizeFix).filter((fix) => fix?.t <= latestT);
    unappliedFixes = unappliedFixes.concat(fixes);
    await open();
    const batch = unappliedFixes.splice(0);
    await session?.addFixes(batch);
    await pendingWrites.flush();
  }

  function startRally({ name, layout = 'driver' }) {
    checkIdle();
    if (isActive()) throw new Error(`Cannot start a rally while ${session.rally.id} is active`);
    const rally = { id: generateId(), name, startedAt: clock.now(), mode: 'normal', layout };
    pendingWrites.add(rally.id, (connection) => rallyRepository.insertRally(connection, rally));
    setSession(createSessionData(rally));
    return rally;
  }

  async function recordTap(tap, isAllowed = () => true) {
    checkIdle();
    if (!isActive() || !isAllowed(session.getReading())) return false;
    await session.addTap(tap);
    return true;
  }

  async function undoTap() {
    checkIdle();
    if (isActive()) await session.undoTap();
  }

  /** `t` is when the finger landed, which is when the car passed the reference. */
  function resetInterval({ t = clock.now() } = {}) {
    return recordTap({ type: 'reset', t }, ({ lastResetAt }) => !isDoubleTap(lastResetAt, t));
  }

  /** Releases a rally that was deleted from the database. */
  function discardRally(rallyId) {
    pendingWrites.drop(rallyId);
    if (session?.rally.id === rallyId) setSession(null);
  }

  pendingWrites.events.on('drained', () => session?.trimHistory());

  return {
    events,
    pendingWrites,
    open,
    getState: () => session?.getState() ?? null,
    getReading: () => session?.getReading() ?? null,
    isActive,
    isLocationNeeded,
    checkIdle,
    recordFixes,
    startRally,
    pauseRally: () => recordTap({ type: 'pause' }, ({ status }) => status === 'running'),
    resumeRally: () => recordTap({ type: 'resume' }, ({ status }) => status === 'paused'),
    stopRally: () => recordTap({ type: 'stop', endReason: 'user' }),
    resetInterval,
    /** Takes `target` with `deltaM` or `valueM`; an optional `t` backdates the correction. */
    correctDistance: (correction) => recordTap({ ...correction, type: 'correct' }),
    zeroDistances: () => recordTap({ type: 'zero' }),
    addUncountedDistance: () => recordTap({ type: 'addUncountedDistance' }),
    dismissUncountedDistance: () => recordTap({ type: 'dismissUncountedDistance' }),
    undoTap,
    discardRally,
    readTrackPage: async (afterT) => (await session?.readTrackPage(afterT)) ?? [],
  };
}
