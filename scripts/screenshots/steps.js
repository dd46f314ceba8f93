export const LONG_NAME =
  'Rallye Touristique International des Alpes-Maritimes et du Mercantour 2027';
export const LONG_NOTE =
  'Tight left after the chapel, gravel on the inside and a wall on the exit. '
    .repeat(7)
    .slice(0, 500);

/** Waits until no toast or undo offer covers the message row. */
export async function waitForMessageExpiry({ findButton, t }) {
  await findButton(t('common.undo')).waitFor();
  await findButton(t('common.undo')).waitFor({ state: 'detached' });
}

export async function enterDistance(app, target, text) {
  await app.holdDistance(target);
  await app.fillField(`correct.setTo.${target}`, text);
  await app.tap('correct.set');
}

export async function addNote(app, type, text) {
  await app.tap('note.addTitle');
  await app.page.getByRole('radio', { name: app.t(`pinTypes.${type}`) }).click();
  await app.fillField('note.text', text);
  await app.tap('note.save');
}
