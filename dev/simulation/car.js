import { Geodesic } from 'geographiclib-geodesic';

const STEP_MS = 100;
const ACCELERATION_MPS2 = 1.8;
const DECELERATION_MPS2 = 2.5;
const CRAWL_SPEED_MPS = 0.5;

export const SOSPEL = { lat: 43.8776, lon: 7.4478 };

export function offsetPosition({ lat, lon }, headingDeg, distanceM) {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lon, headingDeg, distanceM);
  return { lat: lat2, lon: lon2 };
}

/** The car is plain JSON. `distanceM` is the true distance driven. */
export function createCar(position = SOSPEL) {
  return {
    ...position,
    headingDeg: 0,
    speedMps: 0,
    distanceM: 0,
    sectionIndex: 0,
    sectionOffsetM: 0,
    stopRemainingMs: 0,
  };
}

function getNextSpeedMps(car, road, isBraking) {
  const section = road(car.sectionIndex);
  const exitSpeedMps = section.stopMs ? CRAWL_SPEED_MPS : road(car.sectionIndex + 1).speedMps;
  const remainingM = section.lengthM - car.sectionOffsetM;
  const brakingLimitMps = Math.sqrt(exitSpeedMps ** 2 + 2 * DECELERATION_MPS2 * remainingM);
  const limitMps = isBraking ? 0 : Math.min(section.speedMps, brakingLimitMps);
  return Math.max(
    car.speedMps - (2 * DECELERATION_MPS2 * STEP_MS) / 1000,
    Math.min(limitMps, car.speedMps + (ACCELERATION_MPS2 * STEP_MS) / 1000),
  );
}

function moveAlongRoad(car, road, distanceM) {
  const section = road(car.sectionIndex);
  const arcM = Math.min(distanceM, section.lengthM - car.sectionOffsetM);
  const turnDeg = (section.turnDeg * arcM) / section.lengthM;
  const halfTurnRad = (turnDeg * Math.PI) / 360;
  const chordM = turnDeg === 0 ? arcM : (arcM * Math.sin(halfTurnRad)) / halfTurnRad;
  const moved = {
    ...car,
    ...offsetPosition(car, car.headingDeg + turnDeg / 2, chordM),
    headingDeg: car.headingDeg + turnDeg,
    distanceM: car.distanceM + arcM,
    sectionOffsetM: car.sectionOffsetM + arcM,
  };
  if (arcM === distanceM) return moved;

  const entered = { ...moved, sectionIndex: car.sectionIndex + 1, sectionOffsetM: 0 };
  if (section.stopMs) return { ...entered, speedMps: 0, stopRemainingMs: section.stopMs };
  return moveAlongRoad(entered, road, distanceM - arcM);
}

function stepCar(car, road, isBraking) {
  if (car.stopRemainingMs > 0) return { ...car, stopRemainingMs: car.stopRemainingMs - STEP_MS };
  const speedMps = getNextSpeedMps(car, road, isBraking);
  const distanceM = (((car.speedMps + speedMps) / 2) * STEP_MS) / 1000;
  return moveAlongRoad({ ...car, speedMps }, road, distanceM);
}

/** Drives for `durationMs`, a multiple of 100 ms. */
export function advanceCar(car, road, durationMs, { isBraking = false } = {}) {
  let current = car;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    current = stepCar(current, road, isBraking);
  }
  return current;
}
