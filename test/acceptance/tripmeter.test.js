import { screen } from '@testing-library/react-native';

import { getDigits } from '../support/appSteps';
import { createFakePhone } from '../support/fakePhone';
import {
  advanceTimers,
  launchApp,
  launchRally,
  performGesture,
  pressButton,
} from '../support/renderApp';

it('acceptance check 1: START opens a running cockpit at 0.00 km', async () => {
  const app = await launchApp(createFakePhone({ access: 'undetermined' }));

  await pressButton('START');

  expect(screen.getByRole('button', { name: 'Total 0.00 km' })).toBeOnTheScreen();
  expect(await app.readTable('rallies')).toMatchObject([{ status: 'running' }]);
});

it('acceptance check 2: a reset zeroes the interval with feedback and keeps the total', async () => {
  const app = await launchRally();
  await app.simulator.driveDistance(3200);

  await performGesture('reset-tap');

  expect(getDigits('interval')).toBe('0.00');
  expect(getDigits('total')).toBe('3.20');
  expect(app.services.feedback.vibrate).toHaveBeenCalledWith('tap');
  expect(app.services.feedback.playSound).toHaveBeenCalledWith('click');
});

it('acceptance check 3: −100 m corrects the interval and stores a correction', async () => {
  const app = await launchRally();
  await app.simulator.driveDistance(1500);

  await performGesture('interval-hold');
  await pressButton('−100 m');
  await pressButton('Close');

  expect(getDigits('interval')).toBe('1.40');
  expect(await app.readTable('corrections')).toMatchObject([
    { target: 'interval', deltaM: expect.closeTo(-100) },
  ]);
});

it('acceptance check 4: 1 km driven with the screen locked is counted', async () => {
  const app = await launchRally();
  await app.setLocked(true);

  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) await app.simulator.driveDistance(100);
  await app.setLocked(false);

  expect(getDigits('total')).toBe('1.00');
});

it('acceptance check 5: 500 m driven while paused leave the total unchanged', async () => {
  const app = await launchRally();
  await app.simulator.driveDistance(1000);

  await pressButton('Pause');
  await app.simulator.driveDistance(500);
  await pressButton('Resume counting');
  await app.simulator.parkCar(1);

  expect(getDigits('total')).toBe('1.00');
});

it('acceptance check 10: a rally parked from 22:00 has ended by itself at 04:00', async () => {
  const app = await launchRally(
    createFakePhone({ startedAt: Date.parse('2027-01-10T22:00+01:00') }),
  );
  const endedAt = Date.parse('2027-01-11T04:00+01:00');

  app.clock.advanceTo(endedAt);
  await advanceTimers(5000);
  await advanceTimers();

  expect(await app.readTable('rallies')).toMatchObject([
    { status: 'ended', endReason: 'auto_idle', endedAt },
  ]);
  expect(app.state).toMatchObject({ onFixes: null, isAwake: false });
  expect(screen.getByText('Your rally ended by itself')).toBeOnTheScreen();
});
