/** Waits for an undo offer to appear and to expire. */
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

export async function setWaypointTime(app, targetS) {
  await app.turnWheel('minutes', Math.floor(targetS / 60));
  await app.turnWheel('seconds', targetS % 60);
}

/** Opens the editor and enters a test, without saving it. */
export async function enterTest(app, name, targetsS) {
  await app.tap('tests.add');
  await app.fillField('common.name', name);
  for (const [index, targetS] of targetsS.entries()) {
    if (index > 0) await app.tap('testEditor.add');
    await setWaypointTime(app, targetS);
  }
}

export async function addTest(app, name, targetsS) {
  await enterTest(app, name, targetsS);
  await app.tap('common.save');
  await app.findButton(app.t('common.save')).waitFor({ state: 'detached' });
}

export async function tapChronometerAfter(app, seconds) {
  await app.advanceSeconds(seconds);
  await app.findById('chronometer').click();
}

export async function endRally(app) {
  await app.tap('cockpit.stop');
  await app.tap('stop.end');
}
