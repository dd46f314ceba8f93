import { regularityRepository } from '../database';
import { formatTimeDelta } from '../format';
import {
  advanceRun,
  getDeltaDirection,
  hasNextWaypoint,
  skipWaypoint,
  startRun,
} from '../regularity';
import { isDoubleTap } from '../tripmeter';
import { cockpitChanged } from './cockpitSlice';
import { confirmTap } from './feedbackThunks';
import { offerUndo } from './messagesSlice';
import { invalidateTags } from './queries';
import {
  chronometerTapped,
  runChanged,
  runRemoved,
  selectCurrentTest,
  selectRegularity,
  selectRunningRun,
  testRearmed,
  testsLoaded,
  testsLoadFailed,
} from './regularitySlice';
import { selectRally } from './tripSlice';

export function loadTests() {
  return async (dispatch, getState, { database }) => {
    const { id: rallyId } = selectRally(getState());
    try {
      const tests = await database.read((connection) =>
        regularityRepository.readTests(connection, rallyId),
      );
      dispatch(testsLoaded(tests));
    } catch {
      dispatch(testsLoadFailed());
    }
  };
}

/** Awaits the write and rejects if it fails, so that a form can keep its input. */
function writeTests(write) {
  return async (dispatch, getState, { database, generateId }) => {
    const { id: rallyId } = selectRally(getState());
    let tests;
    await database.write(async (connection) => {
      await write(connection, rallyId, generateId);
      tests = await regularityRepository.readTests(connection, rallyId);
    });
    dispatch(testsLoaded(tests));
    dispatch(invalidateTags(['Tests']));
  };
}

function writeTestUnlessRunning(testId, write) {
  return async (dispatch, getState) => {
    if (selectRunningRun(getState())?.testId === testId) {
      throw new Error(`Test ${testId} is running and cannot be changed`);
    }
    await dispatch(writeTests(write));
  };
}

export function saveTest({ id, name, targetsMs }) {
  return writeTestUnlessRunning(id, (connection, rallyId) =>
    regularityRepository.upsertTest(connection, { id, rallyId, name, targetsMs }),
  );
}

export function deleteTest(testId) {
  return writeTestUnlessRunning(testId, (connection) =>
    regularityRepository.deleteTest(connection, testId),
  );
}

export function copyPreviousTests() {
  return writeTests(regularityRepository.copyPreviousTests);
}

export function chooseTest(testId) {
  return cockpitChanged({ selectedTestId: testId });
}

function queueRunWrite(write) {
  return (_, getState, { recorder }) =>
    recorder.pendingWrites.add(selectRally(getState()).id, write);
}

function storeRun(run) {
  return (dispatch) => {
    dispatch(runChanged(run));
    dispatch(chooseTest(run.testId));
    dispatch(queueRunWrite((connection) => regularityRepository.replaceRun(connection, run)));
  };
}

function describeRunChange(i18n, previousRun, run) {
  if (!previousRun) return i18n.t('undo.testStarted');
  if (run.state === 'finished') return i18n.t('undo.testFinished');
  const number = run.nextWaypointIndex;
  if (run.hits.length === previousRun.hits.length) return i18n.t('undo.skipped', { number });
  const { deltaMs } = run.hits.at(-1);
  const direction = i18n.t(`delta.${getDeltaDirection(deltaMs)}`);
  return i18n.t('undo.waypoint', { number, delta: formatTimeDelta(deltaMs), direction });
}

/** Returns false for a tap that follows the previous one too closely. */
function registerTap(t) {
  return (dispatch, getState) => {
    if (isDoubleTap(selectRegularity(getState()).lastTapAt, t)) return false;
    dispatch(chronometerTapped(t));
    return true;
  };
}

/** "Run again" and "Next" replace FINISH and are replaced by START, so they share its guard. */
export function armTest(testId) {
  return (dispatch, _, { clock }) => {
    if (!dispatch(registerTap(clock.now()))) return;
    dispatch(chooseTest(testId));
    dispatch(testRearmed(testId));
  };
}

function changeRun(previousRun, run, t) {
  return (dispatch, _, { i18n }) => {
    if (!dispatch(registerTap(t))) return;
    dispatch(storeRun(run));
    dispatch(confirmTap());
    const text = describeRunChange(i18n, previousRun, run);
    const restoreData = { previousRun, run };
    dispatch(offerUndo({ kind: 'run', icon: 'timer-outline', text, restoreData }));
  };
}

/** Handles START, WAYPOINT and FINISH. `t` is when the finger landed. */
export function tapChronometer(t) {
  return (dispatch, getState, { generateId }) => {
    const test = selectCurrentTest(getState());
    if (test?.state === 'ready') dispatch(changeRun(null, startRun(test, generateId(), t), t));
    if (test?.state === 'running') dispatch(changeRun(test.run, advanceRun(test.run, t), t));
  };
}

export function skipNextWaypoint() {
  return (dispatch, getState, { clock }) => {
    const run = selectRunningRun(getState());
    if (run && hasNextWaypoint(run)) dispatch(changeRun(run, skipWaypoint(run), clock.now()));
  };
}

export function undoRunChange({ previousRun, run }) {
  return (dispatch, getState) => {
    if (!selectRegularity(getState()).runs.some(({ id }) => id === run.id)) return;
    if (previousRun) {
      dispatch(storeRun(previousRun));
      return;
    }
    dispatch(runRemoved(run));
    dispatch(queueRunWrite((connection) => regularityRepository.deleteRun(connection, run.id)));
  };
}
