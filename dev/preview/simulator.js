import { advanceCar, createCar, offsetPosition } from '../simulation/car';
import { createReceiver } from '../simulation/receiver';
import { createMountainRoad } from '../simulation/roads';

const STORAGE_KEY = 'kilomark-simulator';
const TICK_MS = 250;
const LOCKED_BATCH_SIZE = 5;
const POOR_ACCURACY_M = 45;
const JUMP_M = 2000;

/** Owns the preview's clock and its car. Both survive a reload. */
export function createSimulator(controls) {
  const road = createMountainRoad('preview');
  const measureFix = createReceiver('preview');
  const startT = Date.now();
  let { clockT, carT, car } = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {
    clockT: startT,
    carT: startT,
    car: createCar(),
  };
  let tickedAt = performance.now();
  let onFixes = null;
  let undeliveredFixes = [];

  function receiveFix() {
    const { gpsLost, poorAccuracy, jump, access } = controls.getValues();
    if (gpsLost || !['always', 'whileUsing'].includes(access)) return;
    const fix = measureFix(car, carT);
    undeliveredFixes.push({
      ...fix,
      ...(poorAccuracy && { accuracyM: POOR_ACCURACY_M }),
      ...(jump && offsetPosition(fix, 90, JUMP_M)),
    });
    if (jump) controls.setValues({ jump: false });
  }

  /** Moves the clock, drives the car while a rally is tracked, and delivers one batch of fixes. */
  async function advanceTime(durationMs) {
    const { stopped, locked } = controls.getValues();
    clockT += durationMs;
    while (carT + 1000 <= clockT) {
      carT += 1000;
      if (!onFixes) continue;
      car = advanceCar(car, road, 1000, { isBraking: stopped });
      receiveFix();
    }
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ clockT, carT, car }));
    if (undeliveredFixes.length >= (locked ? LOCKED_BATCH_SIZE : 1)) {
      await onFixes?.(undeliveredFixes.splice(0));
    }
  }

  setInterval(() => {
    const elapsedMs = performance.now() - tickedAt;
    tickedAt += elapsedMs;
    advanceTime(elapsedMs * controls.getValues().speed);
  }, TICK_MS);

  // Between ticks the clock runs at real speed, so that it never gets far ahead of the fixes.
  function getTime() {
    const speed = Math.min(1, controls.getValues().speed);
    return Math.round(clockT + (performance.now() - tickedAt) * speed);
  }

  return {
    clock: { now: getTime },
    advanceTime,
    setFixListener(listener) {
      onFixes = listener;
    },
  };
}
