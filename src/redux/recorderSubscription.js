import { rallyActivated, rallyDeactivated } from './cockpitSlice';
import { signalWarning } from './feedbackThunks';
import { syncTracking } from './locationThunks';
import { showToast } from './messagesSlice';
import { invalidateTags } from './queries';
import { loadTests } from './regularityThunks';
import {
  recorderChanged,
  saveStatusChanged,
  selectHasSaveFailed,
  selectIsRallyActive,
  selectRally,
  selectRallyStatus,
  selectReading,
  selectTrip,
} from './tripSlice';

const PAUSED_MOVEMENT_WARNING_M = 200;

export function syncKeepAwake() {
  return (_, getState, { keepAwake }) =>
    keepAwake.setEnabled(selectRallyStatus(getState()) === 'running');
}

function selectActiveRally(state) {
  return selectIsRallyActive(state) ? selectRally(state) : null;
}

export function syncActiveRally() {
  return async (dispatch, getState) => {
    const rally = selectActiveRally(getState());
    dispatch(rally ? rallyActivated(rally) : rallyDeactivated());
    if (rally) await dispatch(loadTests());
  };
}

function selectIsMovingWhilePaused(state) {
  const reading = selectReading(state);
  return reading?.status === 'paused' && reading.pausedM >= PAUSED_MOVEMENT_WARNING_M;
}

function handleRecorderChange() {
  return (dispatch, getState, { recorder }) => {
    const before = getState();
    dispatch(recorderChanged(recorder.getState()));
    const after = getState();
    const hasChanged = (select) => select(before) !== select(after);

    if (hasChanged(selectActiveRally)) dispatch(syncActiveRally());
    if (hasChanged(selectRallyStatus)) {
      dispatch(syncKeepAwake());
      // Resume renews the updates, which the background task may have stopped while idle.
      dispatch(syncTracking({ shouldRestart: selectRallyStatus(after) !== 'paused' }));
    }
    if (hasChanged(selectIsMovingWhilePaused) && selectIsMovingWhilePaused(after)) {
      dispatch(signalWarning());
    }
  };
}

/** Changes when a write of the recorder affects what the cached reads show. */
function selectStoredDataKey(state) {
  const status = selectRallyStatus(state);
  const { lat, lon } = selectTrip(state)?.firstPosition ?? {};
  const endedTotalM = status === 'ended' ? selectReading(state).totalM : null;
  return [selectRally(state)?.id, status, lat, lon, endedTotalM].join();
}

/** Mirrors the recorder into the store and reacts to it. Returns the function that unsubscribes. */
export function subscribeToRecorder() {
  return (dispatch, getState, { recorder }) => {
    const writeEvents = recorder.pendingWrites.events;
    dispatch(recorderChanged(recorder.getState()));
    let storedDataKey = selectStoredDataKey(getState());

    function handleChange() {
      dispatch(handleRecorderChange());
    }

    function handleWriteFailure() {
      if (selectHasSaveFailed(getState())) return;
      dispatch(saveStatusChanged({ hasFailed: true }));
      dispatch(showToast('messages.saveFailed'));
    }

    function handleWritesDrained() {
      const hadFailed = selectHasSaveFailed(getState());
      if (hadFailed) dispatch(saveStatusChanged({ hasFailed: false }));
      const previousKey = storedDataKey;
      storedDataKey = selectStoredDataKey(getState());
      if (hadFailed || storedDataKey !== previousKey)
        dispatch(invalidateTags(['Rallies', 'Notes']));
    }

    recorder.events.on('change', handleChange);
    writeEvents.on('failed', handleWriteFailure).on('drained', handleWritesDrained);
    return () => {
      recorder.events.off('change', handleChange);
      writeEvents.off('failed', handleWriteFailure).off('drained', handleWritesDrained);
    };
  };
}
