import { createSlice } from '@reduxjs/toolkit';

const PER_RALLY_STATE = { mode: 'normal', selectedTestId: null, isLockWarningDismissed: false };

/** How the crew left the cockpit. Persisted; SQLite remains the authority for the active rally. */
export const cockpitSlice = createSlice({
  name: 'cockpit',
  initialState: {
    activeRallyId: null,
    layout: 'driver',
    acknowledgedAutoEndRallyId: null,
    ...PER_RALLY_STATE,
  },
  reducers: {
    rallyActivated(state, { payload: { id, mode, layout } }) {
      if (state.activeRallyId === id) return state;
      return { ...state, ...PER_RALLY_STATE, activeRallyId: id, mode, layout };
    },
    rallyDeactivated: (state) => ({ ...state, activeRallyId: null }),
    cockpitChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectCockpit: (state) => state,
  },
});

export const { cockpitChanged, rallyActivated, rallyDeactivated } = cockpitSlice.actions;
export const { selectCockpit } = cockpitSlice.selectors;
