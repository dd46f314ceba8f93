import { addNote, waitForMessageExpiry } from '../support/previewSteps';
import { LONG_NOTE } from './longTexts';

async function captureNoteForm(app, capture) {
  await app.startRally();
  await app.tap('cockpit.toCopilot');
  await capture('copilot-empty');
  await app.tap('note.addTitle');
  await capture('before-first-fix');
  await app.fillField('note.text', `${LONG_NOTE} Really.`);
  await app.setControls({ cameraDenied: true });
  await app.tap('note.camera');
  await capture('too-long-and-camera-denied');
  await app.tap('common.close');
  await capture('discard');
  await app.tap('discard.confirm');
  await app.advanceSeconds(160);
  await app.tap('note.addTitle');
  await app.page.getByRole('radio', { name: app.t('pinTypes.hazard') }).click();
  await app.fillField('note.text', LONG_NOTE);
  await app.choosePhoto();
  await capture('with-photo');
  await app.tap('note.viewPhoto');
  await capture('photo');
  await app.tap('common.close');
  await app.setControls({ failWrites: true });
  await app.tap('note.save');
  await capture('save-failure');
  await app.setControls({ failWrites: false });
  await app.tap('note.save');
  await app.tap('cockpit.map');
  await app.tapButton(new RegExp(`^${app.t('pinTypes.hazard')}`));
  await capture('long-note-pin');
  await app.findButton(app.t('note.viewPhoto')).last().scrollIntoViewIfNeeded();
  await capture('pin-photo');
  await app.tap('common.edit');
  await app.tap('note.delete');
  await capture('delete');
}

async function captureMap(app, capture) {
  await app.startRally();
  await app.tap('cockpit.toCopilot');
  const notes = {
    checkpoint: 'Stamp at the café',
    photo: 'Old bridge with the toll tower',
    quiz: 'Date over the chapel door: 1731',
    hazard: 'Gravel in the left hairpin',
  };
  for (const [type, text] of Object.entries(notes)) {
    await app.advanceSeconds(110);
    await addNote(app, type, text);
  }
  await app.advanceSeconds(25);
  await capture('copilot');
  await app.setControls({ gpsLost: true });
  await app.advanceSeconds(12);
  await app.tap('note.addTitle');
  await capture('note-without-gps');
  await app.tap('common.close');
  await app.setControls({ gpsLost: false });
  await app.advanceSeconds(2);
  await app.tap('cockpit.map');
  await app.findById('schematic-map').click({ position: { x: 110, y: 190 } });
  await capture('marker-dropped');
  await waitForMessageExpiry(app);
  await app.tap('map.fitRoute');
  await capture('whole-route');
  await app.tap('map.follow');
  await app.tap('pinTypes.marker');
  await capture('marker');
  await app.tap('marker.addLabel');
  await capture('marker-label');
  await app.tap('common.cancel');
  await app.tap('common.close');
  await app.fillField('search.placeholder', 'mo');
  await capture('search-too-short');
  await app.fillField('search.placeholder', 'breil');
  await app
    .findButton(/Breil-sur-Roya/)
    .first()
    .waitFor();
  await capture('search-results');
  await app
    .findButton(/Breil-sur-Roya/)
    .first()
    .click();
  await capture('search-chosen');
  await app.fillField('search.placeholder', 'zzqqxx');
  await app.findText(app.t('search.noMatch')).waitFor();
  await capture('search-no-match');
  await app.setControls({ offline: true });
  await capture('search-offline');
}

export const noteScenarios = {
  note: { run: captureNoteForm },
  map: { run: captureMap },
};
