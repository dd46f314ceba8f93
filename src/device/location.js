import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

// Phones keep this name registered across app updates; renaming it would stop a running rally.
const TASK_NAME = 'kilomark-location';
// Android runs each background delivery as a scheduled job, and jobs have a quota.
const ANDROID_BATCH_INTERVAL_MS = 5000;

// A distance filter would stop the fixes of a parked car, which reads as a lost signal.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function toFix({ timestamp, coords }) {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

function isFulfilled(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

async function getAccess() {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status === 'undetermined' ? 'undetermined' : 'denied';
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse') {
    return 'approximate';
  }
  const background = await Location.getBackgroundPermissionsAsync().catch(() => null);
  return background?.granted ? 'always' : 'whileUsing';
}

async function requestAccess() {
  await Location.requestForegroundPermissionsAsync();
}

async function requestBackgroundAccess() {
  const { granted, canAskAgain } = await Location.requestBackgroundPermissionsAsync();
  // Android answers through its own Settings page, and iOS may decline without showing anything.
  return granted || (Platform.OS === 'android' && canAskAgain);
}

function startTask(notification) {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...UPDATE_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // The native default is true, and nothing would resume the updates.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    deferredUpdatesDistance: 0,
    deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
    foregroundService: {
      notificationTitle: notification.title,
      notificationBody: notification.body,
      killServiceOnDestroy: false,
    },
  });
}

async function stopTask() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/**
 * Runs the watcher and the background task together for the whole rally. Either one can fail
 * without the other; both are started again on each return to the foreground.
 *
 * @returns {import('../services').LocationService}
 */
export function createLocationService() {
  const mutex = new Mutex();
  let watcher = null;

  function stopWatcher() {
    watcher?.remove();
    watcher = null;
  }

  async function startWatcher(onFixes) {
    stopWatcher();
    watcher = await Location.watchPositionAsync(
      { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => onFixes([toFix(location)]),
      stopWatcher,
    );
  }

  function start({ onFixes, notification }) {
    return mutex.runExclusive(async () => {
      const [isBackgroundActive] = await Promise.all(
        [startTask(notification), startWatcher(onFixes)].map(isFulfilled),
      );
      return { isBackgroundActive };
    });
  }

  function stop() {
    return mutex.runExclusive(async () => {
      stopWatcher();
      // A task that fails to stop here stops itself at its next delivery.
      await isFulfilled(stopTask());
    });
  }

  return { getAccess, requestAccess, requestBackgroundAccess, start, stop };
}

/** Must run at module scope: Android unregisters a task that is undefined when a fix arrives. */
export function defineLocationTask({ recorder, location }) {
  TaskManager.defineTask(TASK_NAME, async ({ data }) => {
    // iOS reports a location error as a call without locations.
    await recorder.recordFixes((data?.locations ?? []).map(toFix));
    recorder.checkIdle();
    if (!recorder.isLocationNeeded()) await location.stop();
    await recorder.pendingWrites.flush();
  });
}
