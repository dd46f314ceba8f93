import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { lifecycle, network } from '../../src/device/system';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => new Promise(() => {}),
}));

it.each([
  [{ isConnected: true, isInternetReachable: true }, false],
  [{}, false],
  [{ isConnected: false }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('reads the network state %j as offline: %s', (state, isOffline) => {
  const listener = jest.fn();
  network.subscribe(listener);

  addNetworkStateListener.mock.calls.at(-1)[0](state);

  expect(listener).toHaveBeenCalledWith(isOffline);
});

it('does not take an inactive iOS app for a backgrounded one', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.calls.at(-1)[1]);

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
