import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { AppSnackbar } from './components';
import { closeNoteDraft, selectIsRallyActive, selectNoteDraft } from './redux';
import * as screens from './screens';
import { navigationTheme } from './theme';

const Stack = createStackNavigator();

/** These screens show toasts in their message row, where they cover nothing. */
const ROUTES_WITH_MESSAGE_ROW = ['Cockpit', 'Map'];
// A sideways swipe belongs to the pager or to the map on these screens.
const NO_BACK_SWIPE = { gestureEnabled: false };

/** Reopens the note form if the app was ended with a draft in it. */
function getInitialState(state) {
  const { note } = selectNoteDraft(state);
  if (!note) return undefined;
  const parentRoute = selectIsRallyActive(state)
    ? { name: 'Cockpit' }
    : { name: 'RallyDetail', params: { rallyId: note.rallyId } };
  return { index: 2, routes: [{ name: 'Home' }, parentRoute, { name: 'NoteForm' }] };
}

export function AppNavigator() {
  const store = useStore();
  const [initialState] = useState(() => getInitialState(store.getState()));
  const [routeName, setRouteName] = useState(null);

  function handleStateChange({ routes }) {
    setRouteName(routes.at(-1).name);
    // Only leaving the form closes its draft; an unmount, as when Android ends the app, keeps it.
    const hasNoteForm = routes.some(({ name }) => name === 'NoteForm');
    if (!hasNoteForm && selectNoteDraft(store.getState()).note) store.dispatch(closeNoteDraft());
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        <Stack.Screen name="Home" component={screens.HomeScreen} />
        <Stack.Screen name="Cockpit" component={screens.CockpitScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Map" component={screens.MapScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="NoteForm" component={screens.NoteFormScreen} />
        <Stack.Screen name="Photo" component={screens.PhotoScreen} />
        <Stack.Screen name="TestList" component={screens.TestListScreen} />
        <Stack.Screen name="TestEditor" component={screens.TestEditorScreen} />
        <Stack.Screen name="History" component={screens.HistoryScreen} />
        <Stack.Screen name="RallyDetail" component={screens.RallyDetailScreen} />
        <Stack.Screen name="RallyMap" component={screens.RallyMapScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Settings" component={screens.SettingsScreen} />
        <Stack.Screen name="About" component={screens.AboutScreen} />
      </Stack.Navigator>
      {ROUTES_WITH_MESSAGE_ROW.includes(routeName) ? null : <AppSnackbar />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
