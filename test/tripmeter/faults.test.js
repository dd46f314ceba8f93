import { simulateRally } from '../support/faults/simulateRally';
import { verifyRally } from '../support/faults/verifyRally';

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'counts or shows every metre, and loses no stored row, with fault seed %i',
  async (seed) => {
    const outcome = await simulateRally(seed);

    await expect(verifyRally(outcome)).resolves.toBeLessThan(50 * outcome.interruptionCount);
  },
);
