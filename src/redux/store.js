import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, FLUSH, REGISTER, REHYDRATE } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { createPlaceSearch } from '../places';
import { cockpitSlice } from './cockpitSlice';
import { deviceSlice, selectIsOffline } from './deviceSlice';
import { messagesSlice, showToast } from './messagesSlice';
import { noteDraftSlice } from './noteDraftSlice';
import { queries } from './queries';
import { regularitySlice } from './regularitySlice';
import { settingsSlice } from './settingsSlice';
import { tripSlice } from './tripSlice';

const PERSISTED_SLICES = [settingsSlice, cockpitSlice, noteDraftSlice];
const PERSISTED_STATE_VERSION = 1;

const rootReducer = combineSlices(
  ...PERSISTED_SLICES,
  deviceSlice,
  messagesSlice,
  regularitySlice,
  tripSlice,
  queries,
);

/** Thunks receive the services, `i18n`, `placeSearch` and `flushSettings` as their third argument. */
export function createAppStore(services, i18n) {
  const persistConfig = {
    key: 'kilomark',
    version: PERSISTED_STATE_VERSION,
    storage: services.settingsStorage,
    whitelist: PERSISTED_SLICES.map(({ name }) => name),
    stateReconciler: autoMergeLevel2,
    // The default timeout would replace slow-loading settings with the initial ones.
    timeout: 0,
    writeFailHandler: () => store.dispatch(showToast('errors.settingsNotSaved')),
  };
  const extraArgument = {
    ...services,
    i18n,
    placeSearch: createPlaceSearch({
      openGazetteer: services.openGazetteer,
      isOffline: () => selectIsOffline(store.getState()),
    }),
    flushSettings: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk the whole state on every fix; Immer freezes it anyway.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE],
        },
      }).concat(queries.middleware),
  });
  const persistor = persistStore(store);
  return { store, persistor };
}
