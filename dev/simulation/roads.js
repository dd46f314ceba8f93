import { createRandom } from './random';

/**
 * A road is a function from a section index to that section, so it has no end.
 *
 * @typedef {object} RoadSection
 * @property {number} lengthM
 * @property {number} turnDeg Change of heading over the section; positive turns right.
 * @property {number} speedMps
 * @property {number} [stopMs] Time for which the car stands at the end of the section.
 */

const MAX_LATERAL_ACCELERATION_MPS2 = 3.6;

function createBend(radiusM, turnDeg, maxSpeedMps) {
  return {
    lengthM: (Math.abs(turnDeg) * Math.PI * radiusM) / 180,
    turnDeg,
    speedMps: Math.min(maxSpeedMps, Math.sqrt(MAX_LATERAL_ACCELERATION_MPS2 * radiusM)),
  };
}

/** Alternates straights with bends that turn right, then left. */
function createSlalom(straight, radiusM, turnDeg) {
  return (index) =>
    index % 2 === 0
      ? { ...straight, turnDeg: 0 }
      : createBend(radiusM, index % 4 === 1 ? turnDeg : -turnDeg, straight.speedMps);
}

export const motorwayRoad = createSlalom({ lengthM: 2000, speedMps: 33 }, 1200, 25);

/** 200 m straights and hairpins of 10 m radius, which the car takes at 6 m/s. */
export const hairpinRoad = createSlalom({ lengthM: 200, speedMps: 17 }, 10, 180);

/** City blocks with right-angle corners and a stop at two junctions in three. */
export function getTownSection(index) {
  if (index % 2 === 1) return createBend(8, index % 4 === 1 ? 90 : -90, 5);
  return { lengthM: 140, turnDeg: 0, speedMps: 11, stopMs: index % 6 === 0 ? 0 : 20_000 };
}

export function createMountainRoad(seed) {
  const curvatureDeg = createRandom(seed).sampleUniform(-1.2, 1.2);
  const isHairpin = (bendIndex) => bendIndex % 24 >= 9 && bendIndex % 24 < 14;

  function getHeadingDeg(bendIndex) {
    const valleyDeg = 60 * Math.sin(bendIndex / 7) + curvatureDeg * bendIndex;
    if (isHairpin(bendIndex)) return valleyDeg + (bendIndex % 2 === 0 ? 78 : -78);
    return valleyDeg + createRandom(`${seed}:heading:${bendIndex}`).sampleUniform(-55, 55);
  }

  function createSection(index) {
    const { sampleUniform } = createRandom(`${seed}:section:${index}`);
    const bendIndex = Math.floor(index / 2);
    if (index % 2 === 1) {
      const turnDeg = getHeadingDeg(bendIndex + 1) - getHeadingDeg(bendIndex);
      return createBend(Math.abs(turnDeg) > 120 ? 22 : sampleUniform(70, 220), turnDeg, 19);
    }
    return {
      lengthM: sampleUniform(60, 260),
      turnDeg: 0,
      speedMps: sampleUniform(15, 21),
      stopMs: bendIndex % 16 === 15 ? 12_000 : 0,
    };
  }

  const sections = [];
  return (index) => (sections[index] ??= createSection(index));
}
