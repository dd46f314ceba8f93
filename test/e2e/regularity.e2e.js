import assert from 'node:assert/strict';

import { addTest, endRally, tapChronometerAfter } from '../../scripts/support/previewSteps';
import { itInPreview, waitForDigits } from './harness';

itInPreview('hides speeds and the map button after a swipe', async (app) => {
  await app.startRally();

  await app.dragAcross(app.findById('interval'), -160);

  await app.findButton('Tests').waitFor();
  assert.doesNotMatch(await app.page.locator('body').ariaSnapshot(), /km\/h|"Map"/);
});

itInPreview(
  'enters a test with the wheels, runs it, and copies it to the next rally',
  async (app) => {
    await app.startRally();
    await app.tap('cockpit.toRegularity');
    await addTest(app, 'Col de Braus', [60, 150]);

    await tapChronometerAfter(app, 1);
    await tapChronometerAfter(app, 63);
    await waitForDigits(app, 'waypoint-1', '+3.0 s');
    await waitForDigits(app, 'target', '2:30.0');
    await tapChronometerAfter(app, 86.6);
    await tapChronometerAfter(app, 1);
    await app.findText('Total error 3.4 s').waitFor();

    await endRally(app);
    await app.tap('common.back');
    await app.startRally();
    await app.tap('cockpit.toRegularity');
    await app.tap('tests.title');
    await app.tapButton('Copy 1 test from last rally');
    await app.findButton(/Col de Braus 2 waypoints · 2:30.0 Ready/).waitFor();
  },
);
