import { offsetPosition } from '../../dev/simulation/car';
import { generateGpx } from '../../src/export';
import { createSteadyFixes } from './straightRoad';
import { insertNote, recordCompleteRally, startEmptyRally, startTestRally } from './testRally';

export const DIFFICULT_TEXT = 'Café "A&B" <50 m> ]]> 🚗\u000B!';

export async function exportToText(generate, { database, id, recorder }) {
  await recorder.pendingWrites.flush();
  const chunks = [];
  await generate(database, id, (chunk) => chunks.push(chunk));
  return chunks.join('');
}

export function exportGpx(rally) {
  return exportToText(generateGpx, rally);
}

async function recordCrossing(lon) {
  const rally = await startEmptyRally();
  const meridian = { lat: 10, lon };
  const moveEastwards = (fix, index) => ({
    ...fix,
    ...(index === 5 ? meridian : offsetPosition(meridian, 90, (index - 5) * 20)),
  });
  await rally.recordFixes(createSteadyFixes(0, 10).map(moveEastwards));
  return rally;
}

/** Functions that record the rallies which an export must get right. */
export const EXPORT_CASES = {
  normal: recordCompleteRally,
  withoutFixes: startEmptyRally,
  acrossLongitude0: () => recordCrossing(0),
  acrossLongitude180: () => recordCrossing(180),
  async withPause() {
    const rally = await startTestRally();
    await rally.simulator.driveDistance(200);
    await rally.recorder.pauseRally();
    await rally.simulator.driveDistance(200);
    await rally.recorder.resumeRally();
    await rally.simulator.driveDistance(100);
    return rally;
  },
  async withDifficultText() {
    const rally = await startTestRally({ name: DIFFICULT_TEXT });
    await insertNote(rally, { text: DIFFICULT_TEXT });
    return rally;
  },
};
