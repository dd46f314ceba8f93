import { screen } from '@testing-library/react-native';

import { createPhoneWithRallies, getDigits } from '../support/appSteps';
import { createFakePhone } from '../support/fakePhone';
import { advanceTimers, launchApp, launchRally, pressButton } from '../support/renderApp';

async function returnHomeDuringRally() {
  const app = await launchRally();
  await app.simulator.driveDistance(1000);
  await pressButton('Stop');
  await pressButton('Home (keeps counting)');
  return app;
}

it('names a new rally after the weekday and the time of day', async () => {
  const app = await launchRally();

  expect(await app.readTable('rallies')).toMatchObject([{ name: 'Sunday morning rally' }]);
});

it('locks the screen to portrait', async () => {
  const app = await launchApp();

  expect(app.services.orientation.lockPortrait).toHaveBeenCalled();
});

describe('location access', () => {
  it.each([
    ['denied', 'Location is off for Kilomark'],
    ['approximate', 'Precise location is needed'],
    ['servicesOff', 'Location is off on this phone'],
  ])('blocks START when it is %s', async (access, expectedTitle) => {
    await launchApp(createFakePhone({ access }));

    expect(screen.getByRole('button', { name: 'START' })).toBeDisabled();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('links to Settings when it is denied', async () => {
    const app = await launchApp(createFakePhone({ access: 'denied' }));

    await pressButton('Open Settings');

    expect(app.services.system.openSettings).toHaveBeenCalled();
  });

  it('creates no rally when the prompt is refused', async () => {
    const app = await launchApp(
      createFakePhone({ access: 'undetermined', accessAfterPrompt: 'denied' }),
    );

    await pressButton('START');

    expect(await app.readTable('rallies')).toEqual([]);
  });

  it('is not asked for the background at START', async () => {
    const app = await launchRally(createFakePhone({ access: 'undetermined' }));

    expect(app.services.location.requestBackgroundAccess).not.toHaveBeenCalled();
  });
});

describe('with an active rally', () => {
  it('keeps counting on the Resume card', async () => {
    const app = await returnHomeDuringRally();

    await app.simulator.driveDistance(500);

    expect(screen.getByText('1.50')).toBeOnTheScreen();
  });

  it('offers to resume it when START is tapped', async () => {
    await returnHomeDuringRally();

    await pressButton('START');
    await pressButton('Resume it');

    expect(getDigits('total')).toBe('1.00');
  });

  it('can end it and start a new one', async () => {
    const app = await returnHomeDuringRally();

    await pressButton('START');
    await pressButton('End it and start a new one');
    await app.simulator.sendFix();
    await app.simulator.driveDistance(200);

    expect(await app.readTable('rallies')).toMatchObject([
      { status: 'ended', totalM: expect.closeTo(1000) },
      { status: 'running', totalM: expect.closeTo(200) },
    ]);
  });

  it('continues it after a kill, even without the persisted settings', async () => {
    const app = await returnHomeDuringRally();
    app.settings.clear();

    await app.relaunch();
    await app.simulator.driveDistance(200);
    await pressButton('Resume');

    expect(getDigits('total')).toBe('1.20');
  });

  it('leads to the tests from the Resume card', async () => {
    await returnHomeDuringRally();

    await pressButton('Tests');

    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  });
});

it('says only once that a rally ended by itself', async () => {
  const app = await launchRally();
  app.clock.advance(7 * 3_600_000);
  await app.relaunch();

  await pressButton('View rally');
  expect(screen.getByText('Ended by itself')).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.queryByText('Your rally ended by itself')).not.toBeOnTheScreen();
});

it('keeps every rally and photo while the database cannot be read', async () => {
  const phone = await createPhoneWithRallies('Turini');
  phone.faults.failReads = true;
  await launchApp(phone);
  expect(screen.getByText('Your rallies could not be opened')).toBeOnTheScreen();

  phone.faults.failReads = false;
  await pressButton('Try again');
  await advanceTimers();

  expect(screen.getByText('1 rally · 2.1 km')).toBeOnTheScreen();
  expect(phone.photos.size).toBe(1);
});

it('shows a recovery screen after a render error, and keeps counting', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createFakePhone();
  phone.services.MapView = () => {
    throw new Error('Map failed to render');
  };
  const app = await launchRally(phone);
  await pressButton('Map');

  await app.simulator.driveDistance(1000);
  await pressButton('Try again');
  await pressButton('Resume');
  consoleError.mockRestore();

  expect(getDigits('total')).toBe('1.00');
});
