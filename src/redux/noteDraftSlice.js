import { createSlice } from '@reduxjs/toolkit';

/** The note form's content. Persisted, because Android may end the app while the camera is open. */
export const noteDraftSlice = createSlice({
  name: 'noteDraft',
  initialState: {
    note: null,
    isNew: false,
    isDirty: false,
    isPositionStale: false,
    usesFirstPosition: false,
  },
  reducers: {
    draftOpened: (_, { payload }) => ({ ...noteDraftSlice.getInitialState(), ...payload }),
    draftChanged(state, { payload }) {
      if (!state.note) return;
      Object.assign(state.note, payload);
      state.isDirty = true;
    },
    draftClosed: () => noteDraftSlice.getInitialState(),
  },
  selectors: {
    selectNoteDraft: (state) => state,
  },
});

export const { draftChanged, draftClosed, draftOpened } = noteDraftSlice.actions;
export const { selectNoteDraft } = noteDraftSlice.selectors;
