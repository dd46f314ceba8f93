import { offsetPosition, SOSPEL } from '../../dev/simulation/car';

/** Sunday 10 January 2027, 10:00 in Paris. */
export const START_T = Date.UTC(2027, 0, 10, 9);

export function getRoadPosition(distanceM) {
  return offsetPosition(SOSPEL, 0, distanceM);
}

export function createFix(t, distanceM, overrides) {
  return { t, ...getRoadPosition(distanceM), accuracyM: 5, speedMps: 20, ...overrides };
}

/** Returns one fix per second from `fromS` to `toS` of a drive at a constant `speedMps`. */
export function createSteadyFixes(fromS, toS, speedMps = 20, overrides = {}) {
  return Array.from({ length: toS - fromS + 1 }, (_, index) => {
    const second = fromS + index;
    return createFix(START_T + second * 1000, second * speedMps, { speedMps, ...overrides });
  });
}

export function createTestClock(initialT = START_T) {
  let t = initialT;
  return {
    now: () => t,
    advance(durationMs) {
      t += durationMs;
    },
    advanceTo(laterT) {
      t = Math.max(t, laterT);
    },
  };
}

/** A car on a straight road. It advances `clock` and passes its fixes to `deliverFixes`. */
export function createRoadSimulator(clock, deliverFixes) {
  let distanceM = 0;

  /** Returns the fixes without delivering them. */
  function generateFixes(durationS, speedMps = 20) {
    return Array.from({ length: durationS }, () => {
      clock.advance(1000);
      distanceM += speedMps;
      return createFix(clock.now(), distanceM, { speedMps });
    });
  }

  return {
    generateFixes,
    getPosition: () => getRoadPosition(distanceM),
    sendFix: (speedMps = 20) => deliverFixes([createFix(clock.now(), distanceM, { speedMps })]),
    driveDistance: (lengthM, speedMps = 20) =>
      deliverFixes(generateFixes(lengthM / speedMps, speedMps)),
    parkCar: (durationS) => deliverFixes(generateFixes(durationS, 0)),
  };
}
