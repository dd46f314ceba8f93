import { applyEstimate } from './estimate';

const MIN_DISPLAYED_SPEED_MPS = 1 / 3.6;
const GPS_TIMEOUT_MS = 10_000;

export function getAverageSpeedMps({ measuredM, movingMs }) {
  return movingMs > 0 ? Math.max(0, measuredM) / (movingMs / 1000) : 0;
}

/** Returns every figure of the tripmeter at `now`, including the estimate since the last fix. */
export function getReading(state, now) {
  const { counters } = applyEstimate(state, Math.max(now, state.t));
  const idleMs = counters.endReason === 'auto_idle' ? counters.endedAt - state.idle.sinceT : 0;
  const speedMps = state.lastValidFix?.speedMps ?? 0;
  return {
    ...counters,
    // A deferred step can shrink by a few metres after a reset or a correction to zero.
    totalM: Math.max(0, counters.totalM),
    intervalM: Math.max(0, counters.intervalM),
    movingMs: counters.movingMs - idleMs,
    speedMps: speedMps < MIN_DISPLAYED_SPEED_MPS ? 0 : speedMps,
  };
}

/** @returns {'searching' | 'lost' | 'good'} */
export function getGpsStatus(lastFixReceivedAt, now) {
  if (lastFixReceivedAt === null) return 'searching';
  return now - lastFixReceivedAt > GPS_TIMEOUT_MS ? 'lost' : 'good';
}
