import { createSelector, createSlice } from '@reduxjs/toolkit';

import { getReading } from '../tripmeter';

/** The reading at the latest event: everything except the figures that run between fixes. */
const selectLatestReading = createSelector(
  (state) => state.trip,
  (trip) => trip && getReading(trip, trip.t),
);

const EMPTY_RECORDER_STATE = { rally: null, trip: null, lastFixReceivedAt: null };

/** Mirrors the recorder. Track points stay in SQLite. */
export const tripSlice = createSlice({
  name: 'recorder',
  initialState: { ...EMPTY_RECORDER_STATE, hasSaveFailed: false },
  reducers: {
    recorderChanged: (state, { payload }) => ({ ...state, ...(payload ?? EMPTY_RECORDER_STATE) }),
    saveStatusChanged: (state, { payload }) => ({ ...state, hasSaveFailed: payload.hasFailed }),
  },
  selectors: {
    selectRally: (state) => state.rally,
    selectTrip: (state) => state.trip,
    selectLastFix: (state) => state.trip?.lastValidFix ?? null,
    selectLastFixReceivedAt: (state) => state.lastFixReceivedAt,
    selectHasSaveFailed: (state) => state.hasSaveFailed,
    selectReading: selectLatestReading,
    selectRallyStatus: (state) => selectLatestReading(state)?.status ?? null,
    selectIsRallyActive: (state) =>
      state.trip !== null && selectLatestReading(state).status !== 'ended',
  },
});

export const { recorderChanged, saveStatusChanged } = tripSlice.actions;
export const {
  selectHasSaveFailed,
  selectIsRallyActive,
  selectLastFix,
  selectLastFixReceivedAt,
  selectRally,
  selectRallyStatus,
  selectReading,
  selectTrip,
} = tripSlice.selectors;
