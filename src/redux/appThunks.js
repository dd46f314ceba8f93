import { getGpsStatus } from '../tripmeter';
import { deviceChanged, selectIsForeground, selectLocationAccess } from './deviceSlice';
import { deleteUnusedFiles } from './fileThunks';
import { refreshLocationAccess, restartTracking, syncTracking } from './locationThunks';
import { restoreNoteDraft } from './noteThunks';
import { subscribeToRecorder, syncActiveRally, syncKeepAwake } from './recorderSubscription';
import { selectLastFixReceivedAt } from './tripSlice';

const MAINTENANCE_INTERVAL_MS = 5000;

/** Ends an idle rally, retries failed writes, and notices a change of location access. */
function runMaintenance() {
  return async (dispatch, getState, { recorder, clock }) => {
    recorder.checkIdle();
    recorder.pendingWrites.flush();
    if (!selectIsForeground(getState())) return;

    // Location can be switched from the quick settings without the app leaving the foreground.
    const gpsStatus = getGpsStatus(selectLastFixReceivedAt(getState()), clock.now());
    const isWaitingForFix = recorder.isLocationNeeded() && gpsStatus !== 'good';
    if (isWaitingForFix || selectLocationAccess(getState()) === 'servicesOff') {
      await dispatch(refreshLocationAccess());
    }
    await dispatch(syncTracking());
  };
}

function handleForegroundChange(isForeground) {
  return (dispatch, _, { recorder, flushSettings }) => {
    dispatch(deviceChanged({ isForeground }));
    if (!isForeground) {
      flushSettings();
      return;
    }
    recorder.checkIdle();
    recorder.pendingWrites.flush();
    dispatch(syncKeepAwake());
    dispatch(restartTracking());
  };
}

/** Loads the stored data. Rejects if the database cannot be opened, and then deletes nothing. */
export function loadApp() {
  return async (dispatch, _, { recorder, orientation, feedback }) => {
    orientation.lockPortrait();
    feedback.preloadSounds();
    await recorder.open();
    await dispatch(restoreNoteDraft());
    dispatch(deleteUnusedFiles());
  };
}

/** Connects the store to the recorder and the device. Returns the function that disconnects it. */
export function connectApp() {
  return (dispatch, _, { lifecycle, network }) => {
    const unsubscribeFromRecorder = dispatch(subscribeToRecorder());
    dispatch(syncActiveRally());
    const subscriptions = [
      unsubscribeFromRecorder,
      network.subscribe((isOffline) => dispatch(deviceChanged({ isOffline }))),
      lifecycle.subscribe((isForeground) => dispatch(handleForegroundChange(isForeground))),
    ];
    const timer = setInterval(() => dispatch(runMaintenance()), MAINTENANCE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  };
}
