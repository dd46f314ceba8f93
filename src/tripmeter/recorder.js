import EventEmitter from 'eventemitter3';

import { createPendingWrites, rallyRepository } from '../database';
import { normalizeFix } from './fixEvaluation';
import { getIdleExpiry } from './idle';
import { createRallySession, createSessionData, readSessionData } from './rallySession';

/** A second tap this soon after the first is a bounce of the finger. */
export const DOUBLE_TAP_MS = 300;

/**
 * Runs the tripmeter rules for the current rally. There is one recorder per JavaScript runtime,
 * and it needs neither React nor Redux, because Android runs the location task without them.
 *
 * Taps return false when they are ignored. They never wait for the database.
 *
 * `events` emits `change`, and `track` with the time of the earliest new or revised track point.
 */
export function createRecorder({ database, clock, generateId }) {
  const events = new EventEmitter();
  const pendingWrites = createPendingWrites(database);
  /** An ended rally stays here until the next one starts, so that it still takes late fixes. */
  let session = null;
  let openPromise = null;
  /** Fixes that could not be applied because a read failed. */
  let unappliedFixes = [];

  function handleSessionChange(points) {
    events.emit('change');
    if (points.length === 0) return;
    const earliestT = points.reduce((minimumT, { t }) => Math.min(minimumT, t), Infinity);
    events.emit('track', earliestT);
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
  function open() {
    openPromise ??= loadActiveRally().catch((error) => {
      openPromise = null;
      throw error;
    });
    return openPromise;
  }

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
    const fixes = [...unappliedFixes, ...locations.map(normalizeFix).filter(Boolean)];
    unappliedFixes = [];
    try {
      await open();
      if (fixes.length > 0) await session?.addFixes(fixes.sort((a, b) => a.t - b.t));
    } catch (error) {
      unappliedFixes = unappliedFixes.concat(fixes);
      throw error;
    }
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

  function isResetAllowed({ lastResetAt }) {
    return lastResetAt === null || Math.abs(clock.now() - lastResetAt) > DOUBLE_TAP_MS;
  }

  /** Forgets a rally that was deleted from the database. */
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
    resetInterval: () => recordTap({ type: 'reset' }, isResetAllowed),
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
