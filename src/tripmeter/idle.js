import { DateTime } from 'luxon';

import { getDistanceM } from './geodesy';

const HOUR_MS = 3_600_000;
const MOVEMENT_THRESHOLD_M = 50;
const IDLE_TIMEOUT_MS = 6 * HOUR_MS;
const NIGHT_IDLE_TIMEOUT_MS = 3 * HOUR_MS;
const NIGHT_END_HOUR = 4;

/** Returns the idle state after the valid `fix`. */
export function trackMovement(idle, fix) {
  if (!idle.reference) return { ...idle, reference: fix };
  const hasMoved = getDistanceM(idle.reference, fix) > MOVEMENT_THRESHOLD_M;
  return hasMoved ? { sinceT: fix.t, reference: fix } : idle;
}

/** Returns the moment at which the idle timeout expired, or null if it has not expired by `t`. */
export function getIdleExpiry({ sinceT }, t) {
  if (t - sinceT < NIGHT_IDLE_TIMEOUT_MS) return null;
  const earliest = DateTime.fromMillis(sinceT + NIGHT_IDLE_TIMEOUT_MS);
  const sameDayEnd = earliest.startOf('day').set({ hour: NIGHT_END_HOUR });
  const nightEnd = sameDayEnd >= earliest ? sameDayEnd : sameDayEnd.plus({ days: 1 });
  const expiryT = Math.min(nightEnd.toMillis(), sinceT + IDLE_TIMEOUT_MS);
  return expiryT <= t ? expiryT : null;
}
