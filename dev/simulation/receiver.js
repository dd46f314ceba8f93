import { advanceCar, createCar, offsetPosition } from './car';
import { createRandom } from './random';

const POSITION_NOISE_M = 1;
const NOISE_CORRELATION_S = 60;
const SPEED_NOISE_MPS = 0.25;

/** Returns a function that turns the car's true state into a noisy fix, once per second. */
export function createReceiver(seed) {
  const { sampleNormal } = createRandom(seed);
  const decay = Math.exp(-1 / NOISE_CORRELATION_S);
  const innovationM = POSITION_NOISE_M * Math.sqrt(1 - decay ** 2);
  let northM = sampleNormal(POSITION_NOISE_M);
  let eastM = sampleNormal(POSITION_NOISE_M);

  return (car, t) => {
    northM = northM * decay + sampleNormal(innovationM);
    eastM = eastM * decay + sampleNormal(innovationM);
    const headingDeg = (Math.atan2(eastM, northM) * 180) / Math.PI;
    return {
      t,
      ...offsetPosition(car, headingDeg, Math.hypot(northM, eastM)),
      accuracyM: 4,
      speedMps: Math.abs(car.speedMps + sampleNormal(SPEED_NOISE_MPS)),
    };
  };
}

/** Returns one fix per second of a drive, each with the true distance `trueM` driven so far. */
export function generateDrive({ road, durationS, seed, startedAt, position, isParked = false }) {
  const measureFix = createReceiver(seed);
  const fixes = [];
  let car = createCar(position);
  for (let second = 0; second <= durationS; second += 1) {
    fixes.push({ ...measureFix(car, startedAt + second * 1000), trueM: car.distanceM });
    car = advanceCar(car, road, 1000, { isBraking: isParked });
  }
  return fixes;
}
