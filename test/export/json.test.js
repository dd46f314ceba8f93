import { generateJson } from '../../src/export';
import { DIFFICULT_TEXT, EXPORT_CASES, exportToText } from '../support/exportCases';
import { createSteadyFixes } from '../support/straightRoad';
import { recordCompleteRally, startEmptyRally } from '../support/testRally';

async function readBack(rally) {
  return JSON.parse(await exportToText(generateJson, await rally));
}

it('holds the full rally graph under a format version', async () => {
  const document = await readBack(recordCompleteRally({ photoUri: 'photo.jpg' }));

  expect(document).toMatchObject({
    format: 'kilomark-rally',
    formatVersion: 1,
    rally: { startedAt: '2027-01-10T09:00:00Z', totalM: expect.closeTo(2100), endReason: 'user' },
    taps: [{ type: 'reset' }, { type: 'correct' }, { type: 'stop' }],
    intervalResets: [{ totalMAt: expect.closeTo(1000) }],
    corrections: [{ target: 'total', deltaM: expect.closeTo(100) }],
    markers: [{ label: 'Fuel' }],
    notes: [{ type: 'hazard', photoUri: 'photo.jpg' }],
    tests: [
      {
        waypoints: [{ targetMs: 60_000 }, { targetMs: 150_000 }],
        runs: [{ state: 'finished', hits: [{ waypointIndex: 0, deltaMs: 3000 }] }],
      },
    ],
  });
});

it('includes the points that were not counted', async () => {
  const { trackPoints } = await readBack(EXPORT_CASES.withPause());

  expect(trackPoints.filter(({ counted }) => counted === false)).toHaveLength(10);
});

it('joins the pages of a long track', async () => {
  const rally = await startEmptyRally();
  await rally.recordFixes(createSteadyFixes(0, 2500));

  expect((await readBack(rally)).trackPoints).toHaveLength(2501);
});

it('is valid for a rally without fixes', async () => {
  expect((await readBack(EXPORT_CASES.withoutFixes())).trackPoints).toEqual([]);
});

it('keeps note text exactly', async () => {
  expect((await readBack(EXPORT_CASES.withDifficultText())).notes[0].text).toBe(DIFFICULT_TEXT);
});
