import { endRally, enterDistance, waitForMessageExpiry } from '../support/previewSteps';

async function captureHome(app, capture) {
  await app.findText(app.t('home.historyEmpty')).waitFor();
  await capture('first-launch');
  await app.tapButton(new RegExp(app.t('history.title')));
  await capture('history-empty');
  await app.tap('common.back');
  for (const access of ['denied', 'approximate', 'servicesOff']) {
    await app.setControls({ access });
    await capture(`location-${access}`);
  }
  await app.setControls({ access: 'always' });
  await app.startRally();
  await app.advanceSeconds(900);
  await app.tap('cockpit.stop');
  await app.tap('stop.home');
  await capture('active-rally');
  await app.tap('home.start');
  await capture('resume-or-end');
  await app.tap('common.cancel');
  await app.tapButton(new RegExp(app.t('history.title')));
  await capture('history-active');
  await app.tap('common.back');
  await app.setControls({ gpsLost: true, stopped: true });
  await app.advanceSeconds(7 * 3600);
  await app.findText(app.t('home.autoEndTitle')).waitFor();
  await capture('ended-by-itself');
  await app.tap('home.viewRally');
  await capture('detail-ended-by-itself');
}

async function captureDriverLayout(app, capture) {
  await app.startRally();
  await capture('finding-gps');
  await app.advanceSeconds(600);
  await app.findById('reset').click();
  await capture('undo');
  await waitForMessageExpiry(app);
  await app.advanceSeconds(188);
  await capture('running');
  await app.tap('cockpit.pause');
  await app.advanceSeconds(35);
  await capture('paused');
  await app.tapMessageAction('cockpit.resume');
  await app.advanceSeconds(5);
  await capture('after-pause');
  await app.setControls({ gpsLost: true });
  await app.advanceSeconds(130);
  await app.findText(app.t('gps.lost')).waitFor();
  await app.tap('cockpit.stop');
  await capture('stop-without-gps');
  await app.tap('stop.keep');
  await app.setControls({ gpsLost: false });
  await app.advanceSeconds(10);
  await capture('after-gap');
  await app.tapMessageAction('messages.add');
  await waitForMessageExpiry(app);
  await app.setControls({ access: 'whileUsing' });
  await capture('lock-warning');
  await app.setControls({ access: 'denied' });
  await app.advanceSeconds(20);
  await app.findText(app.t('gps.lost')).waitFor();
  await capture('access-revoked');
  await app.setControls({ access: 'always', failWrites: true });
  await app.advanceSeconds(3);
  await capture('write-failure');
  await endRally(app);
  await app.tap('detail.export', { format: 'GPX' });
  await capture('unsaved-detail-and-export-failure');
}

async function captureCorrection(app, capture) {
  await app.startRally();
  await app.advanceSeconds(120);
  await app.holdDistance('interval');
  await app.tapButton('−100 m');
  await capture('stepper');
  await app.fillField('correct.setTo.interval', '1,2,3');
  await app.tap('correct.set');
  await capture('invalid-entry');
  await app.tap('common.close');
  await enterDistance(app, 'total', '1234,56');
  await enterDistance(app, 'interval', '123.45');
  await capture('long-distances');
  await enterDistance(app, 'interval', '1234.56');
  await app.advanceSeconds(3700);
  await capture('longest-distances');
  await app.tap('cockpit.toCopilot');
  await capture('longest-copilot');
  await app.tap('cockpit.map');
  await app.findById('route-line').waitFor();
  await capture('longest-map');
}

async function captureDatabaseError(app, capture) {
  await app.findText(app.t('errors.databaseTitle')).waitFor();
  await capture('database');
}

async function captureRenderError(app, capture) {
  await app.startRally();
  await app.tap('cockpit.map');
  await capture('recovery');
  // React logs the error that this scenario causes.
  app.consoleErrors.length = 0;
}

export const cockpitScenarios = {
  home: { run: captureHome },
  driver: { run: captureDriverLayout },
  correction: { run: captureCorrection },
  error: { run: captureDatabaseError, controls: { failDatabase: true } },
  // A development build would cover the screen with its own error overlay.
  renderError: { run: captureRenderError, controls: { failMap: true }, isReleaseBuild: true },
};
