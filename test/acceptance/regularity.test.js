import { screen, within } from '@testing-library/react-native';

import { colors } from '../../src/theme';
import {
  createPhoneWithRallies,
  getDigits,
  launchRegularity,
  tapChronometerAfter,
} from '../support/appSteps';
import { launchRally, pressButton, swipeToPage } from '../support/renderApp';
import { insertTest } from '../support/testRally';

it('acceptance check 7: regularity mode shows no speed figure and no map button', async () => {
  const app = await launchRally();
  await app.simulator.driveDistance(200);
  expect(screen.getAllByText('km/h')).toHaveLength(2);

  await swipeToPage(1);

  expect(screen.queryByText(/km\/h|Speed|Average/)).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
  expect(getDigits('regularity-total')).toBe('0.20');
});

it('acceptance check 8: a tap at 1:03 shows +3.0 s in amber and targets 2:30', async () => {
  const app = await launchRegularity([60_000, 150_000]);
  await tapChronometerAfter(app, 0);

  await tapChronometerAfter(app, 63_000);

  const delta = within(screen.getByTestId('waypoint-1')).getByText('+3.0 s');
  expect(delta).toHaveStyle({ color: colors.warning });
  expect(getDigits('target')).toBe('2:30.0');
  expect(getDigits('countdown')).toBe('1:27.0');
});

it('acceptance check 9: copy brings two tests with their waypoints and no results', async () => {
  const phone = await createPhoneWithRallies('Previous');
  const [{ id }] = await phone.readTable('rallies');
  await insertTest({ database: phone.database, id }, 'Le Piaon', [75_000]);
  await launchRally(phone);
  await swipeToPage(1);
  await pressButton('Tests');

  await pressButton('Copy 2 tests from last rally');

  expect(screen.getByText('2 waypoints · 2:30.0')).toBeOnTheScreen();
  expect(screen.getByText('1 waypoint · 1:15.0')).toBeOnTheScreen();
  expect(screen.getAllByText('Ready')).toHaveLength(2);
  const targetsMs = (await phone.readTable('reg_waypoints')).map(({ targetMs }) => targetMs);
  expect(targetsMs).toEqual([60_000, 150_000, 75_000, 60_000, 150_000, 75_000]);
  expect(await phone.readTable('reg_runs')).toHaveLength(1);
});
