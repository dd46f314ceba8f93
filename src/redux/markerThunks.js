import { markerRepository } from '../database';
import { offerUndo, showToast } from './messagesSlice';
import { invalidateTags } from './queries';
import { selectRally } from './tripSlice';

function writeMarkers(write) {
  return async (dispatch, _, { database }) => {
    await database.write(write);
    dispatch(invalidateTags(['Markers']));
  };
}

export function dropMarker({ lat, lon }) {
  return async (dispatch, getState, { clock, generateId, feedback, i18n }) => {
    const rallyId = selectRally(getState()).id;
    const marker = { id: generateId(), rallyId, lat, lon, createdAt: clock.now() };
    try {
      await dispatch(
        writeMarkers((connection) => markerRepository.insertMarker(connection, marker)),
      );
    } catch {
      dispatch(showToast('errors.markerNotSaved'));
      return;
    }
    feedback.vibrate('tap');
    const text = i18n.t('undo.marker');
    dispatch(offerUndo({ kind: 'marker', icon: 'map-marker', text, restoreData: marker.id }));
  };
}

export function labelMarker(markerId, label) {
  return writeMarkers((connection) =>
    markerRepository.labelMarker(connection, markerId, label || null),
  );
}

export function deleteMarker(markerId) {
  return writeMarkers((connection) => markerRepository.deleteMarker(connection, markerId));
}
