import { applyStep } from './counters';

const MIN_MOVING_SPEED_MPS = 1;
const MAX_EXTRAPOLATION_MS = 2000;

export function isMoving(fix) {
  return fix.speedMps >= MIN_MOVING_SPEED_MPS;
}

/** Returns the distance that the display adds between `state.lastValidFix` and `t`. */
export function getExtrapolatedM({ lastValidFix, counters, pendingTaps }, t) {
  if (!lastValidFix || counters.status !== 'running' || !isMoving(lastValidFix)) return 0;
  const interruption = pendingTaps.find(({ type }) => type === 'pause' || type === 'stop');
  const ageMs = Math.min(t, interruption?.t ?? t) - lastValidFix.t;
  return (lastValidFix.speedMps * Math.min(Math.max(ageMs, 0), MAX_EXTRAPOLATION_MS)) / 1000;
}

/** Applies the taps made since the last valid fix to the estimate, up to `t`. */
export function applyEstimate(state, t) {
  return applyStep(state.counters, state.pendingTaps, t, (time) => ({
    countedM: getExtrapolatedM(state, time),
    uncountedM: 0,
  }));
}
