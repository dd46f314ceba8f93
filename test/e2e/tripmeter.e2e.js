import assert from 'node:assert/strict';

import { itInPreview, readDistance, waitForDigits } from './harness';

const WIDE_WINDOW = { width: 1280, height: 900, insets: {} };

async function startDrive(app) {
  await app.startRally();
  await app.advanceSeconds(120);
  await waitForDigits(app, 'interval', /^[12]\./);
}

itInPreview(
  'counts a drive from one tap on START, and the map traces it',
  async (app) => {
    await app.startRally();
    await waitForDigits(app, 'total', /^0\.[1-9]/);

    await app.tap('cockpit.map');

    await app.findById('route-line').waitFor();
  },
  { controls: { speed: 10 } },
);

itInPreview('resets on a tap that slides 30 px', async (app) => {
  await startDrive(app);

  await app.dragAcross(app.findById('reset'), 30);

  await waitForDigits(app, 'interval', '0.00');
});

itInPreview('resets on a press of 1.5 s', async (app) => {
  await startDrive(app);

  await app.findById('reset').click({ delay: 1500 });

  await waitForDigits(app, 'interval', '0.00');
});

itInPreview('switches mode, without a reset, on a swipe over the reset target', async (app) => {
  await startDrive(app);
  const intervalKm = await readDistance(app, 'interval');

  await app.dragAcross(app.findById('reset'), -160);

  await app.findButton(app.t('cockpit.toNormal')).waitFor();
  assert.equal(await readDistance(app, 'regularity-interval'), intervalKm);
});

itInPreview('continues the rally after a reload', async (app) => {
  await startDrive(app);
  const totalKm = await readDistance(app, 'total');

  await app.page.reload();
  await app.tap('home.resume');

  assert.equal(await readDistance(app, 'total'), totalKm);
});

itInPreview(
  'shows the simulator beside the app in a wide window',
  async (app) => {
    await startDrive(app);

    await app.tapButton('Lose GPS');
    await app.advanceSeconds(15);

    await app.findText('No GPS').waitFor();
  },
  { phone: WIDE_WINDOW },
);
