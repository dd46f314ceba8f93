import { randomUUID } from 'node:crypto';

import { createDatabase } from '../../src/database';
import { createRecorder } from '../../src/tripmeter';
import { openNodeConnection } from '../../scripts/support/nodeSqlite';

const RECORDER_METHODS = {
  pause: 'pauseRally',
  resume: 'resumeRally',
  reset: 'resetInterval',
  undo: 'undoTap',
  stop: 'stopRally',
  correct: 'correctDistance',
  addUncountedDistance: 'addUncountedDistance',
  dismissUncountedDistance: 'dismissUncountedDistance',
};

/** Puts each action before the first row whose `t` is greater than its own. */
function interleaveActions(rows, actions) {
  const steps = [];
  let actionIndex = 0;
  for (const row of rows) {
    while (actions[actionIndex]?.t < row.t) steps.push(actions[actionIndex++]);
    steps.push({ ...row, type: 'fix' });
  }
  return steps.concat(actions.slice(actionIndex));
}

/** Runs the production recorder over `rows` and `actions`, on in-memory SQLite. */
export async function replayTrace(rows, actions = []) {
  const steps = interleaveActions(rows, actions);
  if (!actions.some(({ type }) => type === 'start')) {
    if (rows.length === 0) throw new Error('row 2: the trace has no rows and no start action');
    steps.splice(
      steps.findIndex(({ type }) => type === 'fix'),
      0,
      { t: rows[0].t, type: 'start' },
    );
  }

  let now = -Infinity;
  const database = createDatabase(async () => openNodeConnection());
  const dependencies = { database, clock: { now: () => now }, generateId: randomUUID };
  let recorder = createRecorder(dependencies);
  let rallyId = null;
  await recorder.open();

  async function restartRecorder() {
    // A new recorder loads only an active rally, and an ended one no longer changes.
    if (!recorder.isActive()) return;
    recorder = createRecorder(dependencies);
    await recorder.open();
  }

  for (const { type, ...fields } of steps) {
    now = Math.max(now, Math.round(fields.t));
    if (type === 'fix') await recorder.recordFixes([fields]);
    else if (type === 'start') rallyId = recorder.startRally({ name: 'Replay' }).id;
    else if (type === 'restart') await restartRecorder();
    else await recorder[RECORDER_METHODS[type]](fields);
    await recorder.pendingWrites.flush();
  }
  recorder.checkIdle();
  await recorder.pendingWrites.flush();
  return { reading: recorder.getReading(), database, rallyId };
}
