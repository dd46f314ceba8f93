import { applyStep, createCounters } from './counters';
import { applyEstimate, getExtrapolatedM, isMoving } from './estimate';
import { evaluateFix } from './fixEvaluation';
import { trackMovement } from './idle';
import { createThumbnail, extendThumbnail } from './thumbnail';

/** Valid fixes that must follow the first fix of a segment before it is trusted. */
const CONFIRMATION_COUNT = 5;

/** Sorts before every event time, and survives JSON and SQLite, unlike `-Infinity`. */
export const BEFORE_ALL_EVENTS_T = Number.MIN_SAFE_INTEGER;

/** Trip state is plain JSON, and a pure function of the rally's events in timestamp order. */
export function createTripState(startedAt) {
  return {
    /** Time of the latest event applied. */
    t: BEFORE_ALL_EVENTS_T,
    startedAt,
    /** The counters as they stood at `lastValidFix`. */
    counters: createCounters(startedAt),
    /** Taps since `lastValidFix`. They act on the estimate until the next valid fix. */
    pendingTaps: [],
    lastValidFix: null,
    lastCountedFix: null,
    /** The part of the step in progress that `counters` already include. */
    deferredM: 0,
    segmentIndex: -1,
    remainingConfirmations: 0,
    /** While a segment is unconfirmed: the state before it, and the track points since. */
    fallback: null,
    uncountedCause: null,
    gapCount: 0,
    idle: { sinceT: startedAt, reference: null },
    /** For notes written before the first valid fix. It moves if that fix was an outlier. */
    firstPosition: null,
    thumbnail: createThumbnail(),
  };
}

function appendTap(state, tap) {
  const { fallback, idle } = state;
  return {
    ...state,
    t: tap.t,
    pendingTaps: [...state.pendingTaps, tap],
    idle: tap.type === 'resume' ? { ...idle, sinceT: tap.t } : idle,
    fallback: fallback && { ...fallback, state: appendTap(fallback.state, tap) },
  };
}

function applyTap(state, tap) {
  const next = appendTap(state, tap);
  return { state: next, points: [], tapResults: applyEstimate(next, tap.t).tapResults.slice(-1) };
}

function toTrackPoint({ t, lat, lon, accuracyM, speedMps }, segmentIndex, counted) {
  return { t, lat, lon, accuracyM, speedMps, segmentIndex, counted };
}

function overlapsPause({ counters, pendingTaps, lastCountedFix }) {
  const resume = pendingTaps.find(({ type }) => type === 'resume');
  if (pendingTaps.some(({ type }) => type === 'pause')) return true;
  return resume ? resume.t > lastCountedFix?.t : counters.status === 'paused';
}

/**
 * Spreads `distanceM` over the time from the last valid fix to `fix`. Of an interrupted step,
 * only what the estimate showed is counted.
 */
function applyMeasuredStep(state, fix, distanceM, isInterrupted) {
  const startT = state.counters.t;
  return applyStep(state.counters, state.pendingTaps, fix.t, (t) => {
    const drivenM = t >= fix.t ? distanceM : (distanceM * (t - startT)) / (fix.t - startT);
    if (!isInterrupted) return { countedM: drivenM, uncountedM: 0 };
    const countedM = getExtrapolatedM(state, t);
    return { countedM, uncountedM: Math.max(0, drivenM - countedM) };
  });
}

/**
 * The fixes after a long gap can be rolled back until they are confirmed. A segment that a jump
 * restarted can be rolled back only while it has one fix, so no counted distance is discarded.
 */
function trackConfirmation(state, point, classification) {
  if (classification === 'segmentStart' || classification === 'longGap') {
    const isAfterLongGap = classification === 'longGap';
    const fallback = { state: { ...state, fallback: null }, points: [point], isAfterLongGap };
    return { remainingConfirmations: CONFIRMATION_COUNT, fallback: state.lastValidFix && fallback };
  }
  const remainingConfirmations = Math.max(0, state.remainingConfirmations - 1);
  const { fallback } = state;
  const isRetained = remainingConfirmations > 0 && fallback?.isAfterLongGap;
  return {
    remainingConfirmations,
    fallback: isRetained ? { ...fallback, points: [...fallback.points, point] } : null,
  };
}

/** Returns `deferredM` after a deferred `fix`. */
function getDeferredM(state, fix, stepM, isPauseStep) {
  if (!isMoving(fix)) return state.deferredM;
  // Uncounted distance never shrinks, so a step that shrinks and grows must not add to it twice.
  return isPauseStep ? Math.max(state.deferredM, stepM) : stepM;
}

function getUncountedCause(state, fix, isMovingGap, isPauseStep) {
  if (isPauseStep) return { type: 'pause' };
  if (isMovingGap) return { type: 'gap', durationMs: fix.t - state.lastValidFix.t };
  return state.uncountedCause;
}

function applyValidFix(state, fix, { classification, stepM }) {
  const isAfterGap = classification === 'segmentStart' || classification === 'longGap';
  const startsSegment = isAfterGap || state.pendingTaps.some(({ type }) => type === 'resume');
  const isDeferred = classification === 'deferred' && !startsSegment;
  const isPauseStep = overlapsPause(state);
  const isMovingGap = classification === 'longGap' && stepM > 0;

  const stepProgressM = isDeferred ? getDeferredM(state, fix, stepM, isPauseStep) : stepM;
  const distanceM = stepProgressM - state.deferredM;
  const { counters, tapResults } = applyMeasuredStep(
    state,
    fix,
    distanceM,
    isAfterGap || isPauseStep,
  );

  const segmentIndex = state.segmentIndex + (startsSegment ? 1 : 0);
  const point = toTrackPoint(fix, segmentIndex, !isDeferred && counters.status === 'running');
  const next = {
    ...state,
    ...trackConfirmation(state, point, classification),
    t: fix.t,
    counters,
    pendingTaps: [],
    lastValidFix: fix,
    lastCountedFix: isDeferred ? state.lastCountedFix : fix,
    deferredM: isDeferred ? stepProgressM : 0,
    segmentIndex,
    uncountedCause: getUncountedCause(state, fix, isMovingGap, isPauseStep),
    gapCount: state.gapCount + (isMovingGap && !isPauseStep ? 1 : 0),
    idle: trackMovement(state.idle, fix),
    firstPosition:
      classification === 'segmentStart' ? { lat: fix.lat, lon: fix.lon } : state.firstPosition,
    thumbnail: point.counted
      ? extendThumbnail(state.thumbnail, point, counters.measuredM)
      : state.thumbnail,
  };
  return { state: next, points: [point], tapResults };
}

function rejectFix(state, fix) {
  const point = toTrackPoint(fix, state.segmentIndex, false);
  return { state: { ...state, t: fix.t }, points: [point], tapResults: [] };
}

function rollBackSegment({ fallback }, fix) {
  const outcome = applyFix(fallback.state, fix);
  const discardedPoints = fallback.points.map((point) => ({ ...point, counted: false }));
  return { ...outcome, points: [...discardedPoints, ...outcome.points] };
}

function applyFix(state, fix) {
  if (state.pendingTaps.some(({ type }) => type === 'stop')) return rejectFix(state, fix);
  const evaluation = evaluateFix(state, fix);
  if (evaluation.classification === 'rejected') return rejectFix(state, fix);
  if (evaluation.classification === 'rollback') return rollBackSegment(state, fix);
  return applyValidFix(state, fix, evaluation);
}

/**
 * Applies the next fix or tap in timestamp order.
 *
 * @returns {{ state: object, points: object[], tapResults: object[] }} The next state, with the
 *   track points and tap results that the event created or revised.
 */
export function applyEvent(state, event) {
  return event.type === 'fix' ? applyFix(state, event) : applyTap(state, event);
}
