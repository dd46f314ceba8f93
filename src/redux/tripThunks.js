import { rallyRepository } from '../database';
import { formatDistanceDelta, formatDistanceWithUnit, getRallyNameParts } from '../format';
import { cockpitChanged, selectCockpit } from './cockpitSlice';
import { isTrackingPermitted } from './deviceSlice';
import { confirmTap } from './feedbackThunks';
import { refreshLocationAccess } from './locationThunks';
import { offerUndo } from './messagesSlice';
import { selectUnits } from './settingsSlice';

/** Resolves to false if location access does not allow a rally. Never waits for a fix. */
export function startRally() {
  return async (dispatch, getState, { location, recorder, clock, i18n }) => {
    let access = await dispatch(refreshLocationAccess());
    if (access === 'undetermined') {
      await location.requestAccess();
      access = await dispatch(refreshLocationAccess());
    }
    if (!isTrackingPermitted(access)) return false;
    // A second tap on START can arrive while the first one waits for the permission.
    if (recorder.isActive()) return true;

    const { weekday, dayPeriod } = getRallyNameParts(clock.now());
    const name = i18n.t(`rallyName.${dayPeriod}`, { weekday: i18n.t(`weekdays.${weekday}`) });
    recorder.startRally({ name, layout: selectCockpit(getState()).layout });
    return true;
  };
}

export function pauseRally() {
  return async (_, __, { recorder, feedback }) => {
    if (await recorder.pauseRally()) feedback.vibrate('tap');
  };
}

export function resumeRally() {
  return async (_, __, { recorder, feedback }) => {
    if (await recorder.resumeRally()) feedback.vibrate('tap');
  };
}

export function stopRally() {
  return (_, __, { recorder }) => recorder.stopRally();
}

/**
 * Runs an undoable tap and offers its undo. `getMessage` receives the reading before the tap, the
 * units, and the reading after it.
 */
function recordUndoableTap(recordTap, icon, getMessage) {
  return async (dispatch, getState, { recorder, i18n }) => {
    const reading = recorder.getReading();
    if (!(await recordTap(recorder))) return;
    const [translationKey, distance] = getMessage(
      reading,
      selectUnits(getState()),
      recorder.getReading(),
    );
    dispatch(confirmTap());
    dispatch(offerUndo({ kind: 'trip', icon, text: i18n.t(translationKey, { distance }) }));
  };
}

export function resetInterval(t) {
  return recordUndoableTap(
    (recorder) => recorder.resetInterval({ t }),
    'restore',
    (_, units, { lastIntervalM }) => ['undo.reset', formatDistanceWithUnit(lastIntervalM, units)],
  );
}

export function adjustDistance(target, deltaM) {
  return recordUndoableTap(
    (recorder) => recorder.correctDistance({ target, deltaM }),
    'plus-minus-variant',
    (reading, units) => [
      `undo.adjusted.${target}`,
      formatDistanceDelta(Math.max(deltaM, -reading[`${target}M`]), units),
    ],
  );
}

/** `t` is when the crew read the value, so that distance driven while typing is kept. */
export function enterDistance(target, valueM, t) {
  return recordUndoableTap(
    (recorder) => recorder.correctDistance({ target, valueM, t }),
    'plus-minus-variant',
    (_, units) => [`undo.entered.${target}`, formatDistanceWithUnit(valueM, units)],
  );
}

export function zeroDistances() {
  return recordUndoableTap(
    (recorder) => recorder.zeroDistances(),
    'restore',
    ({ totalM }, units) => ['undo.zeroed', formatDistanceWithUnit(totalM, units)],
  );
}

export function addUncountedDistance() {
  return recordUndoableTap(
    (recorder) => recorder.addUncountedDistance(),
    'plus',
    ({ uncountedM }, units) => ['undo.added', formatDistanceWithUnit(uncountedM, units)],
  );
}

export function dismissUncountedDistance() {
  return recordUndoableTap(
    (recorder) => recorder.dismissUncountedDistance(),
    'minus',
    ({ uncountedM }, units) => ['undo.dismissed', formatDistanceWithUnit(uncountedM, units)],
  );
}

/** Takes `mode`, `layout` or both, and remembers them with the rally. */
export function changeCockpitView(changes) {
  return (dispatch, getState, { recorder }) => {
    dispatch(cockpitChanged(changes));
    const { activeRallyId, mode, layout } = selectCockpit(getState());
    if (!activeRallyId) return;
    recorder.pendingWrites.add(activeRallyId, (connection) =>
      rallyRepository.updateCockpitView(connection, activeRallyId, { mode, layout }),
    );
  };
}
