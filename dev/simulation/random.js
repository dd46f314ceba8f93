import seedrandom from 'seedrandom';

/** Returns reproducible uniform and normal samples for `seed`. */
export function createRandom(seed) {
  const next = seedrandom.alea(String(seed));
  return {
    sampleUniform: (min = 0, max = 1) => min + (max - min) * next(),
    sampleNormal: (deviation) =>
      deviation * Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
  };
}
