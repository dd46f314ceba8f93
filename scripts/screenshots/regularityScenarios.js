import { LONG_NAME, waitForMessageExpiry } from './steps';

async function enterWaypoint(app, minutes, seconds) {
  await app.turnWheel('minutes', minutes);
  await app.turnWheel('seconds', seconds);
}

async function captureEditor(app, capture) {
  await app.tap('tests.add');
  await app.fillField('common.name', 'Test 1 · Col de Braus');
  await enterWaypoint(app, 1, 0);
  for (const [minutes, seconds] of [
    [2, 30],
    [2, 15],
  ]) {
    await app.tap('testEditor.add');
    await enterWaypoint(app, minutes, seconds);
  }
  await capture('editor-error');
  await enterWaypoint(app, 3, 40);
  await app.tap('testEditor.add');
  await enterWaypoint(app, 5, 5);
  await capture('editor');
  await app.tap('common.save');
}

async function captureRun(app, capture) {
  const tapAfter = async (seconds) => {
    await app.advanceSeconds(seconds);
    await app.findById('chronometer').click();
  };
  await tapAfter(1);
  await tapAfter(63);
  await tapAfter(86.6);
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
  await tapAfter(72.2);
  await capture('all-passed');
  await tapAfter(2);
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

  await app.tap('cockpit.stop');
  await app.tap('stop.end');
  await app.tap('common.back');
  await app.startRally();
  await app.tap('cockpit.toRegularity');
  await app.tap('tests.title');
  await capture('list-empty-with-copy');
}

export const regularityScenarios = { regularity: { run: captureRegularity } };
