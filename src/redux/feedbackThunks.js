import { selectSettings } from './settingsSlice';

export function playSound(soundName) {
  return (_, getState, { feedback }) => {
    if (selectSettings(getState()).soundOn) feedback.playSound(soundName);
  };
}

export function confirmTap() {
  return (dispatch, _, { feedback }) => {
    feedback.vibrate('tap');
    dispatch(playSound('click'));
  };
}

export function signalWarning() {
  return (dispatch, _, { feedback }) => {
    feedback.vibrate('warning');
    dispatch(playSound('warning'));
  };
}
