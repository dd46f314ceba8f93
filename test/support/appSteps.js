import { screen } from '@testing-library/react-native';

import { createFakePhone } from './fakePhone';
import {
  chooseOption,
  launchApp,
  launchRally,
  performGesture,
  pressButton,
  swipeToPage,
  typeText,
} from './renderApp';
import { START_T } from './straightRoad';
import { insertTest, recordCompleteRally } from './testRally';

const DAY_MS = 86_400_000;

export async function launchAndDrive(distanceM, phone) {
  const app = await launchRally(phone);
  await app.simulator.driveDistance(distanceM);
  return app;
}

export async function openNoteForm() {
  const app = await launchAndDrive(1000);
  await pressButton('Co-pilot layout');
  await pressButton('Add note');
  return app;
}

export async function addNote(type, text) {
  await pressButton('Add note');
  await chooseOption(type);
  await typeText('Note', text);
  await pressButton('Save note');
}

/** Opens regularity mode in a rally that has one test per entry of `targetLists`. */
export async function launchRegularity(...targetLists) {
  const app = await launchRally();
  const [{ id }] = await app.readTable('rallies');
  for (const [index, targetsMs] of targetLists.entries()) {
    await insertTest({ database: app.database, id }, `Test ${index + 1}`, targetsMs);
  }
  await app.relaunch();
  await pressButton('Resume');
  await swipeToPage(1);
  return app;
}

export function tapChronometerAfter(app, delayMs) {
  app.clock.advance(delayMs);
  return performGesture('chronometer-tap');
}

/** Returns a phone that holds one ended rally per name, a day apart, each with a photo. */
export async function createPhoneWithRallies(...names) {
  const phone = createFakePhone();
  for (const [index, name] of names.entries()) {
    const photoUri = `${name}.jpg`;
    const startedAt = START_T - (names.length - index) * DAY_MS;
    await recordCompleteRally({ name, photoUri, startedAt, storage: phone.storage });
    phone.photos.add(photoUri);
  }
  return phone;
}

export async function openHistory(...names) {
  const app = await launchApp(await createPhoneWithRallies(...names));
  await pressButton(/History/);
  return app;
}

export async function openRallyDetail(name = 'Turini') {
  const app = await openHistory(name);
  await pressButton(new RegExp(name));
  return app;
}

export function getDigits(testID) {
  return screen.getByTestId(testID).props.children;
}
