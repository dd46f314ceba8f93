import {
  isTrackingPermitted,
  deviceChanged,
  selectDevice,
  selectLocationAccess,
} from './deviceSlice';
import { saveStatusChanged } from './tripSlice';

export function refreshLocationAccess() {
  return async (dispatch, _, { location }) => {
    const locationAccess = await location.getAccess();
    dispatch(deviceChanged({ locationAccess }));
    return locationAccess;
  };
}

/** Starts or stops location updates to match the rally. `shouldRestart` renews running ones. */
export function syncTracking({ shouldRestart = false } = {}) {
  return async (dispatch, getState, { location, recorder, i18n }) => {
    const { locationAccess, isTracking, isForeground } = selectDevice(getState());
    const isNeeded = recorder.isLocationNeeded() && isTrackingPermitted(locationAccess);
    if (isNeeded === isTracking && !shouldRestart) return;
    if (!isNeeded) {
      dispatch(deviceChanged({ isTracking: false }));
      // A registered task resumes by itself if access returns while the app is closed.
      if (!recorder.isLocationNeeded()) await location.stop();
      return;
    }
    // Android refuses to start its foreground service from the background.
    if (!isForeground) return;

    dispatch(deviceChanged({ isTracking: true }));
    const onFixes = (fixes) =>
      recorder.recordFixes(fixes).catch(() => dispatch(saveStatusChanged({ hasFailed: true })));
    const notification = { title: i18n.t('tracking.title'), body: i18n.t('tracking.body') };
    const { isBackgroundActive } = await location.start({ onFixes, notification });
    dispatch(deviceChanged({ hasBackgroundFailed: !isBackgroundActive }));
  };
}

export function restartTracking() {
  return async (dispatch) => {
    await dispatch(refreshLocationAccess());
    await dispatch(syncTracking({ shouldRestart: true }));
  };
}

/** Takes the next step towards full access: a system prompt if one can show, or else Settings. */
export function requestFullLocationAccess() {
  return async (dispatch, getState, { location, system }) => {
    const access = selectLocationAccess(getState());
    if (access === 'undetermined') {
      await location.requestAccess();
    } else if (access !== 'whileUsing' || !(await location.requestBackgroundAccess())) {
      system.openSettings();
    }
    await dispatch(restartTracking());
  };
}
