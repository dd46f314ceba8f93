import { joinChronometerTime } from '../format';

export const MAX_TARGET_MINUTES = 120;

const MAX_TARGET_MS = joinChronometerTime({ minutes: MAX_TARGET_MINUTES, seconds: 59, tenths: 9 });
const NEW_WAYPOINT_OFFSET_MS = 1000;

export function getNewTargetMs(targetsMs) {
  return Math.min((targetsMs.at(-1) ?? 0) + NEW_WAYPOINT_OFFSET_MS, MAX_TARGET_MS);
}

/** Returns, per waypoint, the time of its leg and the target time before it. */
export function getLegs(targetsMs) {
  return targetsMs.map((targetMs, index) => {
    const previousMs = targetsMs[index - 1] ?? 0;
    return { previousMs, legMs: targetMs - previousMs, isValid: targetMs > previousMs };
  });
}

export function areTargetsValid(targetsMs) {
  return targetsMs.length > 0 && getLegs(targetsMs).every(({ isValid }) => isValid);
}
