import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../App';
import { createFakePhone } from './fakePhone';
import { createRoadSimulator } from './straightRoad';

// Long enough for a screen transition and for the message row to accept taps again.
const TRANSITION_MS = 800;

beforeEach(() => jest.useFakeTimers());

/** Runs the app's timers. The phone's clock is separate, and moves only when a test moves it. */
export function advanceTimers(durationMs = TRANSITION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function runAndFlush(action) {
  await act(async () => {
    action();
  });
  await advanceTimers();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTimers(0);
  await advanceTimers();
}

export function pressButton(name) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export function chooseOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export function performGesture(gestureTestId, event = {}) {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return runAndFlush(() =>
    fireGestureHandler(
      getByGestureTestId(gestureTestId),
      states.map((state) => ({ ...event, state })),
    ),
  );
}

export function performAccessibilityAction(element, actionName) {
  return runAndFlush(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function swipeToPage(position) {
  return runAndFlush(() =>
    fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position } }),
  );
}

/** Renders the whole app on real SQLite. */
export async function launchApp(phone = createFakePhone()) {
  async function mountApp() {
    phone.state.onFixes = null;
    render(<App services={phone.createLaunchServices()} />);
    await advanceTimers(0);
    await advanceTimers();
  }

  await mountApp();
  const deliverFixes = (fixes) => runAndFlush(() => phone.state.onFixes?.(fixes));
  return {
    ...phone,
    deliverFixes,
    simulator: createRoadSimulator(phone.clock, deliverFixes),
    setLocked: (isLocked) => runAndFlush(() => phone.services.lifecycle.emit(!isLocked)),
    setOffline: (isOffline) => runAndFlush(() => phone.services.network.emit(isOffline)),
    advanceClock: (durationMs) => runAndFlush(() => phone.clock.advance(durationMs)),
    async relaunch() {
      screen.unmount();
      await mountApp();
    },
  };
}

/** Launches the app, taps START and delivers the first fix. */
export async function launchRally(phone) {
  const app = await launchApp(phone);
  await pressButton('START');
  await app.simulator.sendFix();
  return app;
}

export async function endRally() {
  await pressButton('Stop');
  await pressButton('End rally');
}
