import { fireEvent, screen, within } from '@testing-library/react-native';

import { getDigits, launchRegularity, tapChronometerAfter } from '../support/appSteps';
import {
  performAccessibilityAction,
  pressButton,
  pressElement,
  runAndFlush,
  typeText,
} from '../support/renderApp';

function getWheel(name) {
  return screen.getByRole('adjustable', { name });
}

async function openTestList() {
  const app = await launchRegularity([60_000, 150_000], [45_000]);
  await pressButton('Tests');
  return app;
}

async function openEditor() {
  const app = await openTestList();
  await pressButton('Options for Test 1');
  await pressButton('Edit times');
  return app;
}

async function readTargetsMs(app) {
  const [{ id }] = await app.readTable('reg_tests');
  const waypoints = await app.readTable('reg_waypoints');
  return waypoints.filter(({ testId }) => testId === id).map(({ targetMs }) => targetMs);
}

describe('Test List', () => {
  it('selects a test for the chronometer', async () => {
    await openTestList();

    await pressButton(/^Test 2/);

    expect(getDigits('target')).toBe('0:45.0');
  });

  it('renames a test', async () => {
    await openTestList();
    await pressButton('Options for Test 2');
    await pressButton('Rename');

    await typeText('Name', 'Le Piaon');
    await pressButton('Save');

    expect(screen.getByText('Le Piaon')).toBeOnTheScreen();
  });

  it('deletes a test after confirmation', async () => {
    const app = await openTestList();
    await pressButton('Options for Test 1');
    await pressButton('Delete');

    await pressElement(screen.getByTestId('confirm-delete'));

    expect(await app.readTable('reg_tests')).toMatchObject([{ name: 'Test 2' }]);
  });

  describe('while a test runs', () => {
    beforeEach(async () => {
      await tapChronometerAfter(await launchRegularity([60_000], [45_000]), 0);
      await pressButton('Tests');
    });

    it('offers no way to edit or delete it', async () => {
      await pressButton('Options for Test 1');

      expect(screen.getByText('This test is running')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
    });

    it('does not select another', async () => {
      await pressButton(/^Test 2/);

      expect(screen.getByText('Finish the running test first')).toBeOnTheScreen();
    });
  });
});

describe('Test Editor', () => {
  it('adds a waypoint 1 s after the last one', async () => {
    const app = await openEditor();

    await pressButton('Add waypoint');
    await pressButton('Save');

    expect(await readTargetsMs(app)).toEqual([60_000, 150_000, 151_000]);
  });

  it('shows the time of each leg', async () => {
    await openEditor();

    expect(screen.getByText('+1:30.0')).toBeOnTheScreen();
  });

  it('sets a time with a screen reader', async () => {
    const app = await openEditor();

    await performAccessibilityAction(getWheel('Tenths'), 'increment');
    await performAccessibilityAction(getWheel('Minutes'), 'decrement');
    await pressButton('Save');

    expect(await readTargetsMs(app)).toEqual([100, 150_000]);
  });

  it('saves the value that a spinning wheel shows', async () => {
    const app = await openEditor();
    const item = within(getWheel('Seconds')).getByText('42');

    await runAndFlush(() => fireEvent(item, 'valueChanging', { item: { value: 42 } }));
    await pressButton('Save');

    expect(await readTargetsMs(app)).toEqual([102_000, 150_000]);
  });

  it('gives the reason on a row whose time does not increase', async () => {
    await openEditor();

    await performAccessibilityAction(getWheel('Minutes'), 'increment');
    await performAccessibilityAction(getWheel('Minutes'), 'increment');

    expect(
      screen.getByLabelText('Waypoint 2, 2:30.0, Must be later than 3:00.0'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('requires a waypoint', async () => {
    await openEditor();

    await pressButton('Remove waypoint 2');
    await pressButton('Remove waypoint 1');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one waypoint/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the input when the save fails', async () => {
    const app = await openEditor();
    await typeText('Name', 'Le Piaon');
    app.faults.failWrites = true;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByDisplayValue('Le Piaon')).toBeOnTheScreen();
  });

  it('asks before it discards changes', async () => {
    await openEditor();
    await pressButton('Add waypoint');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
