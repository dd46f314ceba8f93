import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Linking } from 'react-native';

export const system = {
  version: Constants.expoConfig?.version,
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  openSettings: () => Linking.openSettings(),
};

export const network = {
  subscribe(listener) {
    // An undefined field means unknown, which is not offline.
    const report = ({ isConnected, isInternetReachable }) =>
      listener(isConnected === false || isInternetReachable === false);
    const subscription = addNetworkStateListener(report);
    getNetworkStateAsync().then(report);
    return () => subscription.remove();
  },
};

export const lifecycle = {
  subscribe(listener) {
    // iOS is "inactive" under a system prompt or the Control Centre, with the app still in view.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
  },
};
