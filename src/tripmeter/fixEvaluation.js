import { getDistanceM } from './geodesy';

/**
 * @typedef {object} Fix
 * @property {'fix'} type
 * @property {number} t Epoch milliseconds.
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} accuracyM
 * @property {number | null} speedMps Null when the receiver reports none.
 */

const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 70;
const LONG_GAP_MS = 60_000;
const MIN_GAP_DISTANCE_M = 50;
// The watcher and the background task can report one position a few milliseconds apart, and
// jitter over so short a time would look like a jump.
const MIN_FIX_SPACING_MS = 200;

const SHORT_STEP_M = 25;
const SHORT_STEP_MIN_SPEED_MPS = 3;
const SHORT_STEP_TOLERANCE = 1.1;

const REJECTED = { classification: 'rejected' };
const SEGMENT_START = { classification: 'segmentStart', stepM: 0 };

/** Returns the {@link Fix} for a raw location, or null if its time or coordinates are unusable. */
export function normalizeFix({ t, lat, lon, accuracyM, speedMps }) {
  const isUsable = [t, lat, lon].every(Number.isFinite);
  if (!isUsable || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  return {
    type: 'fix',
    t: Math.round(t),
    lat,
    lon,
    accuracyM: Number.isFinite(accuracyM) ? accuracyM : null,
    speedMps: Number.isFinite(speedMps) && speedMps >= 0 ? speedMps : null,
  };
}

/** A short step is position noise unless the reported speed accounts for its length. */
function isStepDeferred(lastCountedFix, fix, stepM) {
  if (stepM > Math.max(SHORT_STEP_M, fix.accuracyM)) return false;
  const speedMps = fix.speedMps ?? 0;
  const meanSpeedMps = (speedMps + (lastCountedFix.speedMps ?? 0)) / 2;
  const expectedM = (meanSpeedMps * (fix.t - lastCountedFix.t)) / 1000;
  return speedMps < SHORT_STEP_MIN_SPEED_MPS || stepM > SHORT_STEP_TOLERANCE * expectedM;
}

/**
 * Decides what happens to `fix`. `stepM` is the distance from `state.lastCountedFix`.
 *
 * - `rejected`: the fix changes nothing.
 * - `rollback`: the fix contradicts an unconfirmed segment; evaluate it against `state.fallback`.
 * - `segmentStart`: the fix is the first, or contradicts the unconfirmed first segment.
 * - `longGap`: the fix starts a segment, and its step is uncounted distance.
 * - `deferred`: the fix is valid, and a later step covers its distance.
 * - `counted`: the step counts.
 */
export function evaluateFix(state, fix) {
  const { lastValidFix, lastCountedFix } = state;
  const isAccurate = fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
  if (fix.t < state.startedAt || !isAccurate) return REJECTED;
  if (!lastValidFix) return SEGMENT_START;

  const elapsedMs = fix.t - lastValidFix.t;
  if (elapsedMs < MIN_FIX_SPACING_MS) return REJECTED;

  const displacementM = getDistanceM(lastValidFix, fix);
  const isJump = displacementM > (MAX_SPEED_MPS * elapsedMs) / 1000;
  if (isJump && state.fallback) return { classification: 'rollback' };

  const stepM =
    lastCountedFix.t === lastValidFix.t ? displacementM : getDistanceM(lastCountedFix, fix);
  if (elapsedMs >= LONG_GAP_MS) {
    const isIgnored = isJump || displacementM <= MIN_GAP_DISTANCE_M;
    return { classification: 'longGap', stepM: isIgnored ? 0 : stepM };
  }
  if (isJump) return state.remainingConfirmations > 0 ? SEGMENT_START : REJECTED;
  return {
    classification: isStepDeferred(lastCountedFix, fix, stepM) ? 'deferred' : 'counted',
    stepM,
  };
}
