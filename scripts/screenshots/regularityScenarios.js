import {
  addTest,
  endRally,
  enterTest,
  setWaypointTime,
  tapChronometerAfter,
  waitForMessageExpiry,
} from '../support/previewSteps';
import { LONG_NAME } from './longTexts';

async function captureEditor(app, capture) {
  await enterTest(app, 'Test 1 · Col de Braus', [60, 150, 135]);
  await capture('editor-error');
  await setWaypointTime(app, 220);
  await app.tap('testEditor.add');
  await setWaypointTime(app, 305);
  await capture('editor');
  await app.tap('common.save');
}

async function captureRun(app, capture) {
  await tapChronometerAfter(app, 1);
  await tapChronometerAfter(app, 63);
  await tapChronometerAfter(app, 86.6);
  await waitForMessageExpiry(app);
  await app.advanceSeconds(58);
  await capture('running');
  await app.tap('cockpit.toNormal');
  await capture('running-in-normal-mode');
  await app.tap('cockpit.toRegularity');
  await app.tap('tests.title');
  await capture('list');
  await app.tap('common.back');
  await app.advanceSeconds(19);
  await capture('overdue');
  await app.tap('chronometer.skip');
  await tapChronometerAfter(app, 72.2);
  await capture('all-passed');
  await tapChronometerAfter(app, 2);
  await capture('finished');
}

async function captureRegularity(app, capture) {
  await app.startRally();
  await app.advanceSeconds(700);
  await app.tap('cockpit.toRegularity');
  await capture('no-tests');
  await captureEditor(app, capture);
  await capture('ready');
  await app.tap('tests.title');
  await app.tap('tests.add');
  await app.fillField('common.name', LONG_NAME);
  await app.tap('testEditor.remove', { number: 1 });
  await capture('editor-without-waypoints');
  await app.tap('testEditor.add');
  await app.tap('common.save');
  await app.tap('tests.menu', { name: LONG_NAME });
  await capture('menu');
  await app.tap('common.close');
  await app.tap('common.back');
  await captureRun(app, capture);

  await endRally(app);
  await app.tap('common.back');
  await app.startRally();
  await app.tap('cockpit.toRegularity');
  await app.tap('tests.title');
  await capture('list-empty-with-copy');
}

async function captureLongTimes(app, capture) {
  await app.startRally();
  await app.tap('cockpit.toRegularity');
  await addTest(app, LONG_NAME, [6000, 6600, 7259]);
  await tapChronometerAfter(app, 1);
  await tapChronometerAfter(app, 6012.3);
  await tapChronometerAfter(app, 400);
  await app.tap('cockpit.pause');
  await waitForMessageExpiry(app);
  await capture('paused');
  await tapChronometerAfter(app, 1500);
  await tapChronometerAfter(app, 1);
  await capture('results');
}

export const regularityScenarios = {
  regularity: { run: captureRegularity },
  longTimes: { run: captureLongTimes },
};
