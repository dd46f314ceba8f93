import { createSlice, nanoid } from '@reduxjs/toolkit';

import { rallyDeactivated } from './cockpitSlice';

const MESSAGE_DURATION_MS = 5000;

/**
 * @typedef {object} UndoOffer
 * @property {'trip' | 'run' | 'marker'} kind Selects how the action is undone.
 * @property {string} icon
 * @property {string} text
 * @property {object} [restoreData]
 */

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { toast: null, undoOffers: [] },
  reducers: {
    toastShown(state, { payload }) {
      state.toast = payload;
    },
    undoOffered(state, { payload }) {
      state.undoOffers.push(payload);
    },
    messageRemoved(state, { payload: id }) {
      if (state.toast?.id === id) state.toast = null;
      state.undoOffers = state.undoOffers.filter((offer) => offer.id !== id);
    },
  },
  extraReducers(builder) {
    builder.addCase(rallyDeactivated, (state) => ({ ...state, undoOffers: [] }));
  },
  selectors: {
    selectToast: (state) => state.toast,
    selectUndoOffer: (state) => state.undoOffers.at(-1) ?? null,
  },
});

export const { messageRemoved } = messagesSlice.actions;
export const { selectToast, selectUndoOffer } = messagesSlice.selectors;

function addExpiringMessage(createAction, message) {
  return (dispatch) => {
    const id = nanoid();
    dispatch(createAction({ ...message, id }));
    setTimeout(() => dispatch(messageRemoved(id)), MESSAGE_DURATION_MS);
  };
}

export function showToast(translationKey) {
  return addExpiringMessage(messagesSlice.actions.toastShown, { translationKey });
}

/** @param {UndoOffer} offer */
export function offerUndo(offer) {
  return addExpiringMessage(messagesSlice.actions.undoOffered, offer);
}
