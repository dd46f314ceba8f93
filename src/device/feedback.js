import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

const SOUND_ASSETS = {
  click: require('../../assets/sounds/click.wav'),
  tick: require('../../assets/sounds/tick.wav'),
  zero: require('../../assets/sounds/zero.wav'),
  warning: require('../../assets/sounds/warning.wav'),
};

const VIBRATIONS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

// Feedback never delays or fails the action that it confirms.
function ignoreError() {}

async function createPlayers() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const entries = Object.entries(SOUND_ASSETS).map(([name, asset]) => [
    name,
    createAudioPlayer(asset, { keepAudioSessionActive: true }),
  ]);
  return Object.fromEntries(entries);
}

export function createFeedback() {
  let playersPromise = null;

  function getPlayers() {
    playersPromise ??= createPlayers();
    return playersPromise;
  }

  async function playFromStart(name) {
    const player = (await getPlayers())[name];
    // A player stays at the end of its sound.
    await player.seekTo(0);
    player.play();
  }

  return {
    preloadSounds: () => getPlayers().catch(ignoreError),
    playSound: (name) => playFromStart(name).catch(ignoreError),
    vibrate: (kind) => VIBRATIONS[kind]().catch(ignoreError),
  };
}
