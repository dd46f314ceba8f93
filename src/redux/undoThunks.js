import { deleteMarker } from './markerThunks';
import { messageRemoved, selectUndoOffer, showToast } from './messagesSlice';
import { undoRunChange } from './regularityThunks';

function undoTripTap() {
  return (_, __, { recorder }) => recorder.undoTap();
}

const UNDO_THUNKS = { trip: undoTripTap, run: undoRunChange, marker: deleteMarker };

export function undoLatestAction() {
  return async (dispatch, getState, { feedback }) => {
    const offer = selectUndoOffer(getState());
    if (!offer) return;
    dispatch(messageRemoved(offer.id));
    feedback.vibrate('tap');
    try {
      await dispatch(UNDO_THUNKS[offer.kind](offer.restoreData));
    } catch {
      dispatch(showToast('errors.undoFailed'));
    }
  };
}
