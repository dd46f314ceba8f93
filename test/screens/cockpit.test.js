import { fireEvent, screen } from '@testing-library/react-native';

import { getDigits, launchAndDrive } from '../support/appSteps';
import {
  advanceTimers,
  endRally,
  launchApp,
  launchRally,
  performAccessibilityAction,
  performGesture,
  pressButton,
  typeText,
} from '../support/renderApp';

it('shows speed, average and stage time', async () => {
  await launchAndDrive(1300);

  expect(['speed', 'average-speed', 'stage-time'].map(getDigits)).toEqual(['72', '72.0', '1:05']);
});

it('advances the digits between fixes', async () => {
  const app = await launchAndDrive(1000);

  await app.advanceClock(1000);

  expect(getDigits('interval')).toBe('1.02');
});

describe('GPS badge', () => {
  it('reads "Finding GPS" before the first fix', async () => {
    await launchApp();

    await pressButton('START');

    expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
  });

  it('reads "No GPS", with a dash for speed, after 10 s without a fix', async () => {
    const app = await launchAndDrive(100);

    await app.advanceClock(10_001);
    await advanceTimers(1000);

    expect(screen.getByText('No GPS')).toBeOnTheScreen();
    expect(getDigits('speed')).toBe('–');
  });
});

describe('reset', () => {
  it('can be undone from the message row', async () => {
    await launchAndDrive(2400);
    await performGesture('reset-tap');
    expect(screen.getByText('Interval reset at 2.40 km')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getDigits('interval')).toBe('2.40');
  });

  it('shows the last interval once the undo has expired after 5 s', async () => {
    await launchAndDrive(2400);
    await performGesture('reset-tap');

    await advanceTimers(5000);

    expect(screen.getByText('Last interval 2.40 km')).toBeOnTheScreen();
  });

  it('is not undone by a tap within 700 ms of the message appearing', async () => {
    await launchAndDrive(2400);
    fireEvent(screen.getByTestId('reset'), 'accessibilityAction');
    await advanceTimers(0);
    await advanceTimers(600);

    await pressButton('Undo');

    expect(getDigits('interval')).toBe('0.00');
  });

  it('works with a screen reader', async () => {
    await launchAndDrive(2400);

    await performAccessibilityAction(screen.getByLabelText('Reset the interval'), 'activate');

    expect(getDigits('interval')).toBe('0.00');
  });
});

describe('pause', () => {
  it('shows the distance driven while paused', async () => {
    const app = await launchAndDrive(1000);
    await pressButton('Pause');

    await app.simulator.driveDistance(500);

    expect(screen.getByText('Paused · 0.50 km not counted')).toBeOnTheScreen();
  });

  it('warns once when the paused car has moved 200 m', async () => {
    const app = await launchAndDrive(1000);
    await pressButton('Pause');

    for (let step = 0; step < 5; step += 1) await app.simulator.driveDistance(120);

    expect(app.services.feedback.playSound.mock.calls).toEqual([['warning']]);
  });

  it('lets the screen sleep', async () => {
    const app = await launchAndDrive(100);
    expect(app.state.isAwake).toBe(true);

    await pressButton('Pause');

    expect(app.state.isAwake).toBe(false);
  });
});

describe('Correct distance', () => {
  it('keeps the distance driven while a value is typed', async () => {
    const app = await launchAndDrive(1000);
    await performGesture('total-hold');
    await app.simulator.driveDistance(200);

    await typeText('Set total to', ' 12,35 ');
    await pressButton('Set');

    expect(getDigits('total')).toBe('12.55');
  });

  it('explains an invalid entry and keeps the text', async () => {
    await launchAndDrive(1000);
    await performGesture('interval-hold');

    await typeText('Set interval to', '1,2,3');
    await pressButton('Set');

    expect(screen.getByRole('alert')).toHaveTextContent(/one point or comma/);
    expect(screen.getByDisplayValue('1,2,3')).toBeOnTheScreen();
  });

  it('zeroes both distances', async () => {
    await launchAndDrive(1000);
    await performGesture('interval-hold');

    await pressButton('Zero total and interval');

    expect(['total', 'interval'].map(getDigits)).toEqual(['0.00', '0.00']);
  });
});

describe('Stop', () => {
  it('keeps counting while it asks', async () => {
    const app = await launchAndDrive(1000);
    await pressButton('Stop');

    await app.simulator.driveDistance(500);

    expect(screen.getByText('End this rally at 1.50 km?')).toBeOnTheScreen();
  });

  it('warns that distance is missing while there is no GPS', async () => {
    const app = await launchAndDrive(1000);
    app.clock.advance(30_000);

    await pressButton('Stop');

    expect(screen.getByText(/since the last position is not counted/)).toBeOnTheScreen();
  });

  it('ends tracking and opens the rally detail', async () => {
    const app = await launchAndDrive(1000);

    await endRally();

    expect(getDigits('rally-distance')).toBe('1.00');
    expect(app.state).toMatchObject({ onFixes: null, isAwake: false });
  });
});

it('remembers the Co-pilot layout after a restart', async () => {
  const app = await launchRally();
  await pressButton('Co-pilot layout');

  await app.relaunch();
  await pressButton('Resume');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});
