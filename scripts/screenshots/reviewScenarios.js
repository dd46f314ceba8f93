import { LONG_NAME } from './longTexts';

async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function captureRallyDetail(app, capture) {
  await app.tapButton(/Col de Turini/);
  await app.findText(/^(Sospel|Breil-sur-Roya|Tende)$/).waitFor();
  await capture('detail');
  await scrollToTop(app.findText(app.t('notes.title')));
  await capture('detail-notes');
  await scrollToTop(app.findText('Test 2'));
  await capture('detail-results');
  await app.tapButton(/Gravel in the left/);
  await capture('note-on-map');
  await app.tap('common.close');
  await app.tap('map.fitRoute');
  await capture('full-map');
  await app.tap('common.back');
  await app.tap('detail.rename');
  await app.fillField('common.name', LONG_NAME);
  await capture('rename');
  await app.tap('common.save');
  await app.tap('detail.delete');
  await capture('delete');
  await app.tap('common.cancel');
  await app.tap('common.back');
}

async function captureHistory(app, capture) {
  await app.loadSampleRallies();
  await app.tapButton(new RegExp(app.t('history.title')));
  await capture('list');
  await captureRallyDetail(app, capture);
  await app.dragAcross(app.findButton(/Autumn/), -160);
  await capture('swiped');
}

async function captureEmptyRally(app, capture) {
  await app.startRally();
  await app.tap('cockpit.stop');
  await capture('stop');
  await app.tap('stop.end');
  await capture('detail');
  await app.tap('common.back');
  await app.tap('settings.title');
  await capture('settings');
  await app.page.getByRole('radio', { name: 'mi', exact: true }).click();
  await app.setControls({ access: 'whileUsing' });
  await app.tapButton(new RegExp(app.t('settings.language')));
  await capture('language');
  await app.tap('common.close');
  await app.tapButton(new RegExp(app.t('settings.deleteAll')));
  await capture('delete-all');
  await app.tap('common.cancel');
  await app.tapButton(new RegExp(app.t('about.title')));
  await capture('about');
  await app.tap('common.back');
  await app.tap('common.back');
  await app.startRally();
  await app.advanceSeconds(200);
  await app.holdDistance('total');
  await capture('miles');
}

export const reviewScenarios = {
  history: { run: captureHistory },
  settings: { run: captureEmptyRally },
};
