import { screen } from '@testing-library/react-native';

import { createPhoneWithRallies, getDigits } from '../support/appSteps';
import { createFakePhone } from '../support/fakePhone';
import {
  chooseOption,
  launchApp,
  performGesture,
  pressButton,
  pressElement,
} from '../support/renderApp';
import { countRowsByTable } from '../support/testDatabase';

async function openSettings(phone) {
  const app = await launchApp(phone);
  await pressButton('Settings');
  return app;
}

it('counts in miles after a restart', async () => {
  const app = await openSettings();
  await chooseOption('mi');
  await app.relaunch();

  await pressButton('START');
  await app.simulator.sendFix();
  await app.simulator.driveDistance(3220);

  expect(['total', 'speed'].map(getDigits)).toEqual(['2.00', '45']);
});

it('resets with a haptic but no click when sound is off', async () => {
  const app = await openSettings();
  await pressElement(screen.getByRole('switch', { name: /Sound/ }));
  await pressButton('Back');
  await pressButton('START');

  await performGesture('reset-tap');

  expect(app.services.feedback.vibrate).toHaveBeenCalled();
  expect(app.services.feedback.playSound).not.toHaveBeenCalled();
});

it('follows the language of the phone', async () => {
  await launchApp(createFakePhone({ languageCodes: ['es'] }));

  expect(screen.getByRole('button', { name: 'SALIDA' })).toBeOnTheScreen();
});

it('changes the language', async () => {
  await openSettings();
  await pressButton(/Language/);

  await chooseOption(/Español/);

  expect(screen.getByText('Ajustes')).toBeOnTheScreen();
});

it('asks for background location from the access row', async () => {
  await openSettings(createFakePhone({ access: 'whileUsing' }));

  await pressButton(/Location access/);

  expect(screen.getByText('Always: counts with the screen locked')).toBeOnTheScreen();
});

it('deletes all rallies and their photos', async () => {
  const app = await openSettings(await createPhoneWithRallies('Older', 'Newer'));
  expect(screen.getByText('2 rallies · 2 photos')).toBeOnTheScreen();

  await pressButton(/Delete all rallies/);
  await pressElement(screen.getByTestId('confirm-delete'));

  expect(new Set(Object.values(await countRowsByTable(app.connection)))).toEqual(new Set([0]));
  expect(app.photos.size).toBe(0);
});

it('shows the version and credits GeoNames in About', async () => {
  await openSettings();

  await pressButton(/About Kilomark/);

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});

it('reports settings that cannot be saved', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await openSettings();
  app.services.settingsStorage.setItem = () => Promise.reject(new Error('Storage is full'));

  await chooseOption('mi');
  consoleError.mockRestore();

  expect(screen.getByText('Your settings could not be saved')).toBeOnTheScreen();
});
