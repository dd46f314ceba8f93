import { Mutex } from 'async-mutex';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const KEEP_AWAKE_TAG = 'kilomark-rally';

const keepAwakeMutex = new Mutex();

// These calls reject on Android while there is no activity, and then there is no screen to set.
function ignoreMissingActivity() {}

export const keepAwake = {
  setEnabled: (isEnabled) =>
    keepAwakeMutex.runExclusive(async () => {
      // A recreated activity gets the window flag only if the tag is released first.
      await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
      if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
    }),
};

export const orientation = {
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP).catch(ignoreMissingActivity),
};
