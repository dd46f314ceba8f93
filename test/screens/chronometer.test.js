import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDigits, launchRegularity, tapChronometerAfter } from '../support/appSteps';
import {
  advanceTimers,
  performGesture,
  pressButton,
  runAndFlush,
  swipeToPage,
} from '../support/renderApp';

const TARGETS_MS = [60_000, 150_000];

async function startTest(...targetLists) {
  const app = await launchRegularity(...(targetLists.length > 0 ? targetLists : [TARGETS_MS]));
  await tapChronometerAfter(app, 0);
  return app;
}

async function finishTest(...targetLists) {
  const app = await startTest(...targetLists);
  for (const delayMs of [63_000, 86_600, 2000]) await tapChronometerAfter(app, delayMs);
  app.clock.advance(1000);
  return app;
}

function getButtonLabel() {
  return screen.getByTestId('chronometer').props['aria-label'];
}

it('leads to the editor when there are no tests', async () => {
  await launchRegularity();

  await pressButton('Add test');

  expect(screen.getByText('New test')).toBeOnTheScreen();
});

it('takes START, a tap per waypoint, and FINISH', async () => {
  const app = await launchRegularity(TARGETS_MS);
  const labels = [];

  while (screen.queryByTestId('chronometer')) {
    labels.push(getButtonLabel());
    await tapChronometerAfter(app, 1000);
  }

  expect(labels).toEqual(['START', 'WAYPOINT 1', 'WAYPOINT 2', 'FINISH']);
  expect(app.services.feedback.playSound.mock.calls).toEqual(Array(4).fill(['click']));
});

it('times a tap when the finger lands', async () => {
  const app = await startTest();
  const { handlers } = getByGestureTestId('chronometer-tap');
  app.clock.advance(60_000);

  await runAndFlush(() => {
    handlers.onBegin({ state: State.BEGAN });
    app.clock.advance(1500);
    handlers.onEnd({ state: State.END }, true);
  });

  expect(await app.readTable('reg_hits')).toMatchObject([{ deltaMs: 0 }]);
});

it('ignores a tap within 300 ms of the previous one', async () => {
  const app = await startTest();

  await tapChronometerAfter(app, 299);

  expect(getButtonLabel()).toBe('WAYPOINT 1');
});

it('names the latest tap and undoes it', async () => {
  const app = await startTest();
  await tapChronometerAfter(app, 60_800);
  expect(screen.getByText('Waypoint 1: +0.8 s late')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getButtonLabel()).toBe('WAYPOINT 1');
  expect(await app.readTable('reg_hits')).toEqual([]);
});

it('removes the run when START is undone', async () => {
  const app = await startTest();

  await pressButton('Undo');

  expect(await app.readTable('reg_runs')).toEqual([]);
});

it('records no hit for a skipped waypoint', async () => {
  const app = await startTest();
  app.clock.advance(70_000);

  await pressButton('Skip waypoint');

  expect(screen.getByText('Missed')).toBeOnTheScreen();
  expect(await app.readTable('reg_hits')).toEqual([]);
});

it('counts up, marked as late, past zero', async () => {
  const app = await startTest();

  await app.advanceClock(62_500);

  expect(getDigits('countdown')).toBe('+0:02.5');
  expect(screen.getByText('Late for waypoint 1')).toBeOnTheScreen();
});

it('ticks the last three seconds and sounds zero, in normal mode too', async () => {
  const app = await startTest([5000]);
  await swipeToPage(0);
  app.services.feedback.playSound.mockClear();

  for (let elapsedMs = 0; elapsedMs < 7000; elapsedMs += 250) {
    app.clock.advance(250);
    await advanceTimers(250);
  }

  expect(app.services.feedback.playSound.mock.calls.flat()).toEqual([
    'tick',
    'tick',
    'tick',
    'zero',
  ]);
});

it('keeps the latest delta and the next target of 30 waypoints in view', async () => {
  const app = await startTest(Array.from({ length: 30 }, (_, index) => (index + 1) * 10_000));

  for (let hitCount = 0; hitCount < 17; hitCount += 1) await tapChronometerAfter(app, 10_000);

  expect(screen.getByTestId('waypoint-17')).toHaveTextContent(/on time/);
  expect(screen.getByTestId('waypoint-18')).toHaveTextContent(/3:00\.0/);
});

it('renders only the running digits on its tick', async () => {
  const app = await startTest();
  const getProps = () => ({
    countdown: screen.getByTestId('countdown').props,
    target: screen.getByTestId('target').props,
    chip: screen.getByTestId('waypoint-1').props,
    button: screen.getByTestId('chronometer').props,
  });
  const before = getProps();

  app.clock.advance(100);
  await advanceTimers(100);

  const changedNames = Object.entries(getProps())
    .filter(([name, props]) => props !== before[name])
    .map(([name]) => name);
  expect(changedNames).toEqual(['countdown']);
});

describe('a run survives', () => {
  it.each([
    ['Pause', () => pressButton('Pause')],
    ['a swipe to normal mode', () => swipeToPage(0).then(() => swipeToPage(1))],
    ['a locked screen', (app) => app.setLocked(true).then(() => app.setLocked(false))],
    ['a restart', (app) => app.relaunch().then(() => pressButton('Resume'))],
  ])('%s', async (_, interrupt) => {
    const app = await startTest();
    await tapChronometerAfter(app, 63_000);
    app.clock.advance(20_000);

    await interrupt(app);

    expect(getDigits('elapsed')).toBe('1:23.0');
    expect(screen.getByTestId('waypoint-1')).toHaveTextContent(/\+3\.0 s/);
  });
});

it('retries a failed write of a hit with its original time', async () => {
  const app = await startTest();
  app.faults.failWrites = true;
  await tapChronometerAfter(app, 63_000);

  app.clock.advance(30_000);
  app.faults.failWrites = false;
  await advanceTimers(5000);

  expect(await app.readTable('reg_hits')).toMatchObject([{ actualMs: 63_000, deltaMs: 3000 }]);
});

it('indicates a running test in normal mode', async () => {
  await startTest();
  await swipeToPage(0);

  await advanceTimers(5000);

  expect(screen.getByText('Running: Test 1')).toBeOnTheScreen();
});

describe('after FINISH', () => {
  it('shows the results', async () => {
    await finishTest();

    expect(screen.getByText('Total error 3.4 s')).toBeOnTheScreen();
  });

  it('offers the next test instead of an armed START', async () => {
    await finishTest(TARGETS_MS, [45_000]);
    expect(screen.queryByTestId('chronometer')).not.toBeOnTheScreen();

    await pressButton('Next: Test 2');

    expect(getDigits('target')).toBe('0:45.0');
  });

  it('does not start the test on a double tap of "Run again"', async () => {
    const app = await finishTest();

    await pressButton('Run again');
    await tapChronometerAfter(app, 150);

    expect(getButtonLabel()).toBe('START');
  });

  it('keeps the earlier run when the test is run again', async () => {
    const app = await finishTest();

    await pressButton('Run again');
    await tapChronometerAfter(app, 1000);

    expect(await app.readTable('reg_runs')).toMatchObject([
      { state: 'finished' },
      { state: 'running' },
    ]);
  });
});

it.each(['reset', 'chronometer'])('switches mode on a swipe over the %s target', async (target) => {
  const app = await launchRegularity(TARGETS_MS);

  await performGesture(`${target}-swipe`, { translationX: 120 });

  expect(await app.readTable('rallies')).toMatchObject([{ mode: 'normal' }]);
  expect(app.services.feedback.playSound).not.toHaveBeenCalled();
});
