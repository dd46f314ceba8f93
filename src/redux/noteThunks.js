import { noteRepository, rallyRepository } from '../database';
import { getGpsStatus } from '../tripmeter';
import { deleteUnusedFiles } from './fileThunks';
import { showToast } from './messagesSlice';
import { draftChanged, draftClosed, draftOpened, selectNoteDraft } from './noteDraftSlice';
import { writeAndInvalidate } from './queries';

/** The note takes its position and distances now, however long the form stays open. */
export function openNewNote() {
  return (dispatch, _, { recorder, clock, generateId }) => {
    const { rally, trip, lastFixReceivedAt } = recorder.getState();
    const { totalM, intervalM } = recorder.getReading();
    const note = {
      id: generateId(),
      rallyId: rally.id,
      type: 'checkpoint',
      text: '',
      photoUri: null,
      lat: trip.lastValidFix?.lat ?? null,
      lon: trip.lastValidFix?.lon ?? null,
      totalMAt: totalM,
      intervalMAt: intervalM,
      createdAt: clock.now(),
    };
    const isPositionStale = getGpsStatus(lastFixReceivedAt, clock.now()) === 'lost';
    // The first position can still arrive, or replace an outlier, while the form is open.
    const { firstPosition } = trip;
    const usesFirstPosition =
      firstPosition === null || (firstPosition.lat === note.lat && firstPosition.lon === note.lon);
    dispatch(draftOpened({ note, isNew: true, isPositionStale, usesFirstPosition }));
  };
}

export function openNote(note) {
  return draftOpened({ note, isNew: false });
}

export function closeNoteDraft() {
  return async (dispatch) => {
    dispatch(draftClosed());
    await dispatch(deleteUnusedFiles());
  };
}

export function saveNoteDraft() {
  return (dispatch, getState, { recorder, clock }) => {
    const { note, usesFirstPosition } = selectNoteDraft(getState());
    return dispatch(
      writeAndInvalidate('Notes', (connection) => {
        const { rally, trip } = recorder.getState() ?? {};
        return noteRepository.upsertNote(connection, {
          ...note,
          ...(usesFirstPosition && rally?.id === note.rallyId && trip.firstPosition),
          text: note.text.trim(),
          updatedAt: clock.now(),
        });
      }),
    );
  };
}

export function deleteNote(noteId) {
  return async (dispatch) => {
    await dispatch(
      writeAndInvalidate('Notes', (connection) => noteRepository.deleteNote(connection, noteId)),
    );
    await dispatch(deleteUnusedFiles());
  };
}

/** Resolves to null, or to the cause of a failure: `denied`, `pickFailed` or `copyFailed`. */
function attachPhoto(getOutcome) {
  return async (dispatch, _, { photoStore }) => {
    const outcome = await getOutcome().catch(() => ({ status: 'pickFailed' }));
    if (outcome.status === 'cancelled') return null;
    if (outcome.status !== 'picked') return outcome.status;
    try {
      dispatch(draftChanged({ photoUri: await photoStore.copyPhoto(outcome.uri) }));
      return null;
    } catch {
      return 'copyFailed';
    }
  };
}

export function pickNotePhoto(source) {
  return async (dispatch, _, { photoPicker, flushSettings }) => {
    await flushSettings();
    return dispatch(attachPhoto(() => photoPicker.pickPhoto(source)));
  };
}

/** Keeps a draft that outlived the app, with the photo that the camera returned meanwhile. */
export function restoreNoteDraft() {
  return async (dispatch, getState, { database, photoPicker }) => {
    const { note } = selectNoteDraft(getState());
    if (!note) return;
    const rallyIds = await database.read(rallyRepository.readRallyIds);
    if (!rallyIds.includes(note.rallyId)) {
      dispatch(draftClosed());
      return;
    }
    const failure = await dispatch(attachPhoto(photoPicker.getPendingPhoto));
    if (failure) dispatch(showToast(`note.photoErrors.${failure}`));
  };
}
