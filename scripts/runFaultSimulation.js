import { parseArgs } from 'node:util';

import { max, median, sum } from 'simple-statistics';

import { simulateRally } from '../test/support/faults/simulateRally';
import { verifyRally } from '../test/support/faults/verifyRally';

async function runFaultSimulation() {
  const { values } = parseArgs({
    options: {
      first: { type: 'string', default: '1' },
      count: { type: 'string', default: '1000' },
    },
  });
  const seeds = Array.from(
    { length: Number(values.count) },
    (_, index) => Number(values.first) + index,
  );
  const errorsM = [];
  const interruptionCounts = [];
  for (const seed of seeds) {
    try {
      const outcome = await simulateRally(seed);
      errorsM.push(await verifyRally(outcome));
      interruptionCounts.push(outcome.interruptionCount);
      await outcome.phone.connection.closeAsync();
    } catch (error) {
      console.error(`seed ${seed}: ${error.message.split('\n')[0]}`);
      process.exitCode = 1;
    }
  }
  console.log(`${errorsM.length} passed, ${seeds.length - errorsM.length} failed`);
  if (errorsM.length === 0) return;
  console.log(
    `${sum(interruptionCounts)} interruptions; distance error per rally: ` +
      `median ${median(errorsM).toFixed(1)} m, maximum ${max(errorsM).toFixed(1)} m`,
  );
}

runFaultSimulation();
