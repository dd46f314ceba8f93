import { markerRepository } from '../database';
import { offerUndo, showToast } from './messagesSlice';
import { writeAndInvalidate } from './queries';
import { selectRally } from './tripSlice';

export function dropMarker({ lat, lon }) {
  return async (dispatch, getState, { clock, generateId, feedback, i18n }) => {
    const rallyId = selectRally(getState()).id;
    const marker = { id: generateId(), rallyId, lat, lon, createdAt: clock.now() };
    try {
      await dispatch(
        writeAndInvalidate('Markers', (connection) =>
          markerRepository.insertMarker(connection, marker),
        ),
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
  return writeAndInvalidate('Markers', (connection) =>
    markerRepository.labelMarker(connection, markerId, label || null),
  );
}

export function deleteMarker(markerId) {
  return writeAndInvalidate('Markers', (connection) =>
    markerRepository.deleteMarker(connection, markerId),
  );
}
