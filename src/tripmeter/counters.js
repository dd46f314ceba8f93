/**
 * A user action on the tripmeter. `sequence` is its position in tap order.
 *
 * @typedef {object} Tap
 * @property {'pause' | 'resume' | 'reset' | 'correct' | 'zero' | 'addUncountedDistance'
 *   | 'dismissUncountedDistance' | 'stop'} type
 * @property {number} t
 * @property {number} sequence
 * @property {'total' | 'interval'} [target] For `correct`.
 * @property {number} [deltaM] For `correct` from a stepper.
 * @property {number} [valueM] For `correct` from direct entry.
 * @property {'user' | 'auto_idle'} [endReason] For `stop`.
 */

/**
 * The IntervalReset and Correction rows that derive from one tap.
 *
 * @typedef {object} TapResult
 * @property {number} sequence
 * @property {number} t
 * @property {number | null} resetTotalM Total at the tap, if it reset the interval.
 * @property {{ target: string, deltaM: number }[]} corrections
 */

export function createCounters(startedAt) {
  return {
    t: startedAt,
    status: 'running',
    endedAt: null,
    endReason: null,
    totalM: 0,
    intervalM: 0,
    /** The total without corrections. */
    measuredM: 0,
    movingMs: 0,
    stageMs: 0,
    lastResetAt: null,
    lastIntervalM: null,
    /** Distance on offer for ADD, and the part of it driven since the last reset. */
    uncountedM: 0,
    uncountedIntervalM: 0,
    /** All uncounted distance that was never added, dismissed distance included. */
    excludedM: 0,
    /** Distance driven during the latest pause. */
    pausedM: 0,
    pauseCount: 0,
  };
}

function advanceCounters(counters, t, countedM, uncountedM) {
  const elapsedMs = counters.status === 'running' ? Math.max(0, t - counters.t) : 0;
  return {
    ...counters,
    t: Math.max(t, counters.t),
    totalM: counters.totalM + countedM,
    intervalM: counters.intervalM + countedM,
    measuredM: counters.measuredM + countedM,
    movingMs: counters.movingMs + elapsedMs,
    stageMs: counters.stageMs + elapsedMs,
    uncountedM: counters.uncountedM + uncountedM,
    uncountedIntervalM: counters.uncountedIntervalM + uncountedM,
    excludedM: counters.excludedM + uncountedM,
    pausedM: counters.pausedM + (counters.status === 'paused' ? uncountedM : 0),
  };
}

function getResetChanges(counters, tap) {
  return {
    intervalM: 0,
    stageMs: 0,
    uncountedIntervalM: 0,
    lastResetAt: tap.t,
    lastIntervalM: Math.max(0, counters.intervalM),
  };
}

function getCorrectionChanges(counters, { target, deltaM, valueM }) {
  const isEntry = typeof valueM === 'number';
  const currentM = target === 'total' ? counters.totalM : counters.intervalM;
  const correctedM = Math.max(0, isEntry ? valueM : currentM + deltaM);
  // A typed value already includes whatever was driven without being counted.
  if (target === 'interval') {
    return { intervalM: correctedM, ...(isEntry && { uncountedIntervalM: 0 }) };
  }
  return {
    totalM: correctedM,
    intervalM: Math.max(0, counters.intervalM + (correctedM - currentM)),
    ...(isEntry && { uncountedM: 0, uncountedIntervalM: 0 }),
  };
}

/** `undisplayedM` is uncounted distance that only became known after the tap. */
function getTapChanges(counters, tap, undisplayedM) {
  switch (tap.type) {
    case 'pause':
      return { status: 'paused', pausedM: 0, pauseCount: counters.pauseCount + 1 };
    case 'resume':
      return { status: 'running' };
    case 'stop':
      return { status: 'ended', endedAt: tap.t, endReason: tap.endReason };
    case 'reset':
      return getResetChanges(counters, tap);
    case 'correct':
      return getCorrectionChanges(counters, tap);
    case 'zero':
      return {
        ...getCorrectionChanges(counters, { target: 'total', valueM: 0 }),
        ...getResetChanges(counters, tap),
      };
    case 'addUncountedDistance':
      return {
        totalM: counters.totalM + counters.uncountedM,
        intervalM: counters.intervalM + counters.uncountedIntervalM,
        excludedM: counters.excludedM - counters.uncountedM,
        uncountedM: 0,
        uncountedIntervalM: 0,
      };
    case 'dismissUncountedDistance':
      return {
        uncountedM: Math.min(counters.uncountedM, undisplayedM),
        uncountedIntervalM: Math.min(counters.uncountedIntervalM, undisplayedM),
      };
    default:
      throw new Error(`Unknown tap type "${tap.type}"`);
  }
}

const MIN_CORRECTION_M = 0.001;

function getTapResult(tap, before, after) {
  const isReset = tap.type === 'reset' || tap.type === 'zero';
  const totalDeltaM = after.totalM - before.totalM;
  // A total correction moves the interval too, so the interval row holds only the difference.
  const intervalDeltaM = isReset ? 0 : after.intervalM - before.intervalM - totalDeltaM;
  return {
    sequence: tap.sequence,
    t: tap.t,
    resetTotalM: isReset ? after.totalM : null,
    corrections: [
      { target: 'total', deltaM: totalDeltaM },
      { target: 'interval', deltaM: intervalDeltaM },
    ].filter(({ deltaM }) => Math.abs(deltaM) >= MIN_CORRECTION_M),
  };
}

/**
 * Advances `counters` to `endT` and applies each of `taps` at its own time on the way.
 *
 * @param {(t: number) => { countedM: number, uncountedM: number }} getProgress Distance driven
 *   from `counters.t` to `t`.
 * @returns {{ counters: object, tapResults: TapResult[] }}
 */
export function applyStep(counters, taps, endT, getProgress) {
  let current = counters;
  let progress = { countedM: 0, uncountedM: 0 };

  function advanceStepTo(t) {
    const next = getProgress(t);
    const countedM = next.countedM - progress.countedM;
    current = advanceCounters(current, t, countedM, next.uncountedM - progress.uncountedM);
    progress = next;
  }

  const tapResults = [];
  for (const tap of taps) {
    advanceStepTo(tap.t);
    const before = current;
    current = { ...before, ...getTapChanges(before, tap, progress.uncountedM) };
    tapResults.push(getTapResult(tap, before, current));
  }
  advanceStepTo(endT);
  return { counters: current, tapResults };
}
