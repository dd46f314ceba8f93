/**
 * @typedef {object} Run
 * @property {string} id
 * @property {string} testId
 * @property {'running' | 'finished'} state
 * @property {number} startedAt
 * @property {number[]} targetsMs The test's target times when the run started.
 * @property {number} nextWaypointIndex Equals `targetsMs.length` when only FINISH is left.
 * @property {{ waypointIndex: number, actualMs: number, deltaMs: number }[]} hits
 */

const TICK_SECONDS = 3;
// After a locked screen, a second that passed long ago must not sound.
const MAX_CUE_DELAY_MS = 500;

/** @returns {Run} */
export function startRun(test, runId, t) {
  return {
    id: runId,
    testId: test.id,
    state: 'running',
    startedAt: t,
    targetsMs: test.targetsMs,
    nextWaypointIndex: 0,
    hits: [],
  };
}

export function hasNextWaypoint(run) {
  return run.nextWaypointIndex < run.targetsMs.length;
}

export function skipWaypoint(run) {
  return { ...run, nextWaypointIndex: run.nextWaypointIndex + 1 };
}

/** Records the next waypoint at `t`, or finishes the run after the last one. */
export function advanceRun(run, t) {
  if (!hasNextWaypoint(run)) return { ...run, state: 'finished' };
  const waypointIndex = run.nextWaypointIndex;
  const actualMs = Math.max(0, t - run.startedAt);
  const hit = { waypointIndex, actualMs, deltaMs: actualMs - run.targetsMs[waypointIndex] };
  return { ...skipWaypoint(run), hits: [...run.hits, hit] };
}

/** `remainingMs` is negative once the next waypoint is overdue; `legFraction` is in [0, 1]. */
export function getRunProgress(run, now) {
  const elapsedMs = Math.max(0, now - run.startedAt);
  const index = Math.min(run.nextWaypointIndex, run.targetsMs.length - 1);
  const targetMs = run.targetsMs[index];
  const legStartMs = run.targetsMs[index - 1] ?? 0;
  return {
    elapsedMs,
    targetMs,
    remainingMs: targetMs - elapsedMs,
    legFraction: Math.min(1, Math.max(0, (elapsedMs - legStartMs) / (targetMs - legStartMs))),
  };
}

/**
 * Returns the sound that is due when the countdown moves from `previousMs` to `remainingMs`.
 *
 * @returns {'tick' | 'zero' | null}
 */
export function getCountdownCue(previousMs, remainingMs) {
  const second = Math.max(0, Math.ceil(remainingMs / 1000));
  const isCrossed = previousMs > second * 1000 && second * 1000 - remainingMs <= MAX_CUE_DELAY_MS;
  if (!isCrossed || second > TICK_SECONDS) return null;
  return second === 0 ? 'zero' : 'tick';
}
