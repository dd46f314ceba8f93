import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import {
  addNote,
  addTest,
  endRally,
  enterDistance,
  tapChronometerAfter,
  waitForMessageExpiry,
} from '../../scripts/support/previewSteps';
import { parseGpx } from '../support/gpx';
import { itInPreview, readDistance, waitForDigits } from './harness';

async function downloadExport(app, format) {
  const download = app.page.waitForEvent('download');
  await app.tap('detail.export', { format });
  return readFile(await (await download).path(), 'utf8');
}

function countStoredPhotos({ page }) {
  return page.evaluate(async () => (await (await caches.open('kilomark-photos')).keys()).length);
}

async function driveWithInterruptions(app) {
  await app.advanceSeconds(200);
  await app.findById('reset').click();
  await app.advanceSeconds(100);
  await enterDistance(app, 'total', '3,5');
  await waitForDigits(app, 'total', '3.50');
  await waitForMessageExpiry(app);

  await app.setControls({ gpsLost: true });
  await app.advanceSeconds(90);
  await app.setControls({ gpsLost: false });
  await app.advanceSeconds(10);
  await app.tapMessageAction('messages.add');
  await waitForMessageExpiry(app);

  await app.tap('cockpit.pause');
  await app.advanceSeconds(40);
  await app.tapMessageAction('cockpit.resume');
  await app.advanceSeconds(10);
  await app.tapMessageAction('messages.add');
}

async function runTwoTests(app) {
  await app.tap('cockpit.toRegularity');
  await app.tap('tests.title');
  await addTest(app, 'Le Piaon', [20]);
  await addTest(app, 'Col de Braus', [30]);
  await app.tapButton(/^Le Piaon/);
  for (const seconds of [1, 20.5, 1]) await tapChronometerAfter(app, seconds);
  await app.advanceSeconds(5);
  await app.tapButton('Next: Col de Braus');
  for (const seconds of [1, 24, 1]) await tapChronometerAfter(app, seconds);
  await app.findText('Total error 6.0 s').waitFor();
}

itInPreview('takes a rally from START to an export that matches the cockpit', async (app) => {
  await app.startRally();
  await driveWithInterruptions(app);
  await app.tap('cockpit.toCopilot');
  await addNote(app, 'quiz', 'Chapel: 1731');
  await runTwoTests(app);
  const totalKm = await readDistance(app, 'regularity-total');

  await endRally(app);

  await waitForDigits(app, 'rally-distance', totalKm.toFixed(2));
  const { segments, waypoints } = parseGpx(await downloadExport(app, 'GPX'));
  assert.equal(segments.length, 3);
  assert.equal(waypoints[0].properties.name, 'Chapel: 1731');
  const { rally, tests } = JSON.parse(await downloadExport(app, 'JSON'));
  assert.equal(Math.round(rally.excludedM), 0);
  assert.deepEqual(
    tests.map(({ runs }) => runs[0].hits[0].deltaMs),
    [500, -6000],
  );
});

itInPreview('deletes a rally and its photos with a swipe in History', async (app) => {
  await app.loadSampleRallies();
  await app.tapButton(/History/);
  const photoCount = await countStoredPhotos(app);

  await app.dragAcross(app.findButton(/Col de Turini/), -160);
  await app.findById('swipe-delete').click();
  await app.findById('confirm-delete').click();

  await app.findById('confirm-delete').waitFor({ state: 'detached' });
  await app.findButton(/Col de Turini/).waitFor({ state: 'detached' });
  assert.equal(await countStoredPhotos(app), photoCount - 2);
});
