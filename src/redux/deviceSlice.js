import { createSlice } from '@reduxjs/toolkit';

export function isTrackingPermitted(locationAccess) {
  return locationAccess === 'always' || locationAccess === 'whileUsing';
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** Null until it has been read. */
    locationAccess: null,
    isTracking: false,
    hasBackgroundFailed: false,
    isOffline: false,
    isForeground: true,
  },
  reducers: {
    deviceChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectDevice: (state) => state,
    selectLocationAccess: (state) => state.locationAccess,
    selectIsOffline: (state) => state.isOffline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectDevice, selectIsForeground, selectIsOffline, selectLocationAccess } =
  deviceSlice.selectors;
