import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { AppNavigator } from './src/AppNavigator';
import { Logo } from './src/components';
import { useAppLanguage, useAppStartup, useCountdownSounds } from './src/hooks';
import { createI18n } from './src/i18n';
import { createAppStore } from './src/redux';
import { DatabaseErrorScreen, RenderErrorScreen } from './src/screens';
import { ServicesContext } from './src/services';
import { colors, fontAssets, paperTheme } from './src/theme';

function LaunchView() {
  return (
    <View style={[styles.root, styles.launch]}>
      <Logo size={112} />
    </View>
  );
}

function CountdownSounds() {
  useCountdownSounds();
  return null;
}

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useAppLanguage();
  const { isReady, error, retry } = useAppStartup();

  if (!areFontsLoaded && !fontError) return <LaunchView />;
  if (error) return <DatabaseErrorScreen error={error} onRetry={retry} />;
  if (!isReady) return <LaunchView />;
  return (
    <>
      <CountdownSounds />
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <PaperProvider theme={paperTheme}>
          <AppNavigator />
        </PaperProvider>
      </ErrorBoundary>
    </>
  );
}

/** @param {{ services: import('./src/services').Services }} props */
export function App({ services }) {
  const [i18n] = useState(createI18n);
  const [{ store, persistor }] = useState(() => createAppStore(services, i18n));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <StoreProvider store={store}>
              <PersistGate persistor={persistor} loading={<LaunchView />}>
                <AppContent />
              </PersistGate>
            </StoreProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  launch: { alignItems: 'center', justifyContent: 'center' },
});
