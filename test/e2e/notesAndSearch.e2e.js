import assert from 'node:assert/strict';

import { itInPreview } from './harness';

async function openMap(app) {
  await app.startRally();
  await app.advanceSeconds(30);
  await app.tap('cockpit.map');
}

itInPreview('shows a hazard note with a photo in the sheet and on the map', async (app) => {
  await app.startRally();
  await app.advanceSeconds(60);
  await app.tap('cockpit.toCopilot');

  await app.tap('note.addTitle');
  await app.page.getByRole('radio', { name: 'Hazard' }).click();
  await app.fillField('note.text', 'Gravel');
  await app.choosePhoto();
  await app.tap('note.save');

  await app.findButton(/Gravel.*Hazard/).waitFor();
  await app.tap('cockpit.map');
  await app.tapButton('Hazard: Gravel');
  await app.findButton('View photo').waitFor();
});

itInPreview('drops one marker for a tap on the map and a tap on its pin', async (app) => {
  await openMap(app);

  await app.findById('schematic-map').click({ position: { x: 100, y: 200 } });
  await app.tapButton('Marker');

  await app.findButton('Label').waitFor();
  assert.equal(await app.findButton('Marker').count(), 1);
});

itInPreview('finds a village in the bundled gazetteer and marks it', async (app) => {
  await openMap(app);

  await app.fillField('search.placeholder', 'luceram');
  await app.findButton(/Lucéram/).click();

  await app.page.getByRole('img', { name: 'Lucéram' }).waitFor();
});

itInPreview(
  'says that search needs a connection while offline',
  async (app) => {
    await openMap(app);

    await app.fillField('search.placeholder', 'Sospel');

    await app.findText('Search needs a connection').waitFor();
  },
  { controls: { offline: true } },
);
