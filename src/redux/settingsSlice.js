import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  /** A null `language` follows the phone. */
  initialState: { units: 'km', soundOn: true, language: null },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectSettings: (state) => state,
    selectUnits: (state) => state.units,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectUnits } = settingsSlice.selectors;
