import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { createFeedback } from '../../src/device/feedback';
import { keepAwake, orientation } from '../../src/device/screen';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Heavy: 'heavy' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => {}),
  OrientationLock: { PORTRAIT: 2, PORTRAIT_UP: 3 },
}));

describe('feedback', () => {
  it('plays a sound again, although a player stays at its end', async () => {
    let audibleCount = 0;
    createAudioPlayer.mockImplementation(() => {
      let isAtStart = true;
      return {
        seekTo: async () => (isAtStart = true),
        play() {
          audibleCount += isAtStart ? 1 : 0;
          isAtStart = false;
        },
      };
    });
    const feedback = createFeedback();

    await feedback.playSound('click');
    await feedback.playSound('click');

    expect(audibleCount).toBe(2);
  });

  it('mixes with music and ignores the silent switch', async () => {
    await createFeedback().preloadSounds();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('does not reject when the haptic fails', async () => {
    Haptics.impactAsync.mockRejectedValue(new Error('Haptics are unavailable'));

    await expect(createFeedback().vibrate('tap')).resolves.toBeUndefined();
    expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
  });
});

describe('keepAwake', () => {
  it('releases its tag before it takes it, for a recreated activity', async () => {
    const calls = [];
    deactivateKeepAwake.mockImplementation(async (tag) => calls.push(`release ${tag}`));
    activateKeepAwakeAsync.mockImplementation(async (tag) => calls.push(`take ${tag}`));

    await keepAwake.setEnabled(true);

    expect(calls).toEqual(['release kilomark-rally', 'take kilomark-rally']);
  });

  it('does not reject when there is no activity', async () => {
    deactivateKeepAwake.mockRejectedValue(new Error('No current activity'));

    await expect(keepAwake.setEnabled(false)).resolves.toBeUndefined();
  });
});

it('locks to upright portrait only', async () => {
  await orientation.lockPortrait();

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.PORTRAIT_UP);
});
