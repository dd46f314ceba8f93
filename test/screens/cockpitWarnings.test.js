import { screen } from '@testing-library/react-native';

import { getDigits, launchAndDrive } from '../support/appSteps';
import { createFakePhone } from '../support/fakePhone';
import {
  advanceTimers,
  endRally,
  launchRally,
  pressButton,
  runAndFlush,
} from '../support/renderApp';

async function driveThroughGap() {
  const app = await launchAndDrive(1000);
  await app.deliverFixes(app.simulator.generateFixes(90).slice(-1));
  return app;
}

describe('uncounted distance', () => {
  it('is offered with its cause after a long gap', async () => {
    await driveThroughGap();

    expect(screen.getByText('No GPS for 1:30. About 1.76 km not counted')).toBeOnTheScreen();
  });

  it.each([
    ['Add', '2.80'],
    ['Dismiss', '1.04'],
  ])('after %s leaves the total at %s', async (action, expectedTotal) => {
    await driveThroughGap();
    await advanceTimers();

    await pressButton(action);

    expect(getDigits('total')).toBe(expectedTotal);
    expect(screen.queryByText(/not counted/)).not.toBeOnTheScreen();
  });
});

describe('locked-screen warning', () => {
  it.each([{ access: 'whileUsing' }, { failBackgroundTask: true }])(
    'shows for %j',
    async (state) => {
      await launchRally(createFakePhone(state));

      expect(screen.getByText('Distance may stop when locked')).toBeOnTheScreen();
    },
  );

  it.each(['Fix', 'Dismiss'])('goes after %s', async (action) => {
    await launchRally(createFakePhone({ access: 'whileUsing' }));

    await pressButton(action);

    expect(screen.queryByText('Distance may stop when locked')).not.toBeOnTheScreen();
  });
});

it('says so when location access is revoked during a rally', async () => {
  const app = await launchAndDrive(100);
  app.state.access = 'denied';

  await app.setLocked(false);

  expect(screen.getByText('Not counting: location is off for Kilomark')).toBeOnTheScreen();
});

it('restarts tracking when location services return', async () => {
  const app = await launchAndDrive(100);
  Object.assign(app.state, { access: 'servicesOff', onFixes: null });
  app.clock.advance(11_000);
  await advanceTimers(5000);

  app.state.access = 'always';
  await advanceTimers(5000);

  expect(app.state.onFixes).not.toBeNull();
});

describe('failed writes', () => {
  async function driveWithFailingWrites() {
    const app = await launchAndDrive(1000);
    app.faults.failWrites = true;
    await app.simulator.driveDistance(500);
    return app;
  }

  it('are reported while the digits keep counting', async () => {
    await driveWithFailingWrites();

    await advanceTimers(20_000);

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(getDigits('total')).toBe('1.50');
  });

  it('are retried after Stop, and then reach the rally detail', async () => {
    const app = await driveWithFailingWrites();
    await endRally();

    await runAndFlush(() => (app.faults.failWrites = false));
    await advanceTimers(5000);

    expect(getDigits('rally-distance')).toBe('1.50');
  });
});
