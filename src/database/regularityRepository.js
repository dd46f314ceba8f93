import { insertRows } from './insertRows';

async function readRuns(connection, testId) {
  const runs = await connection.getAllAsync(
    'SELECT * FROM reg_runs WHERE testId = ? ORDER BY startedAt, rowid',
    [testId],
  );
  const hits = await connection.getAllAsync(
    `SELECT runId, waypointIndex, actualMs, deltaMs FROM reg_hits
     WHERE runId IN (SELECT id FROM reg_runs WHERE testId = ?) ORDER BY waypointIndex`,
    [testId],
  );
  return runs.map((run) => ({
    ...run,
    targetsMs: JSON.parse(run.targetsMs),
    hits: hits.filter((hit) => hit.runId === run.id).map(({ runId, ...hit }) => hit),
  }));
}

/** Returns the rally's tests in order, each with its `targetsMs` and its `runs`, oldest first. */
export async function readTests(connection, rallyId) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM reg_tests WHERE rallyId = ? ORDER BY "order"',
    [rallyId],
  );
  const tests = [];
  for (const row of rows) {
    const waypoints = await connection.getAllAsync(
      'SELECT targetMs FROM reg_waypoints WHERE testId = ? ORDER BY "index"',
      [row.id],
    );
    const targetsMs = waypoints.map(({ targetMs }) => targetMs);
    tests.push({ ...row, targetsMs, runs: await readRuns(connection, row.id) });
  }
  return tests;
}

/** A new test goes to the end of the list; an existing one keeps its order and its runs. */
export async function upsertTest(connection, { id, rallyId, name, targetsMs, copiedFromId }) {
  await connection.runAsync(
    `INSERT INTO reg_tests (id, rallyId, name, copiedFromId, "order")
     SELECT ?, ?, ?, ?, COALESCE(MAX("order") + 1, 0) FROM reg_tests WHERE rallyId = ?
     ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
    [id, rallyId, name, copiedFromId ?? null, rallyId],
  );
  await connection.runAsync('DELETE FROM reg_waypoints WHERE testId = ?', [id]);
  const waypoints = targetsMs.map((targetMs, index) => ({ testId: id, index, targetMs }));
  await insertRows(connection, 'reg_waypoints', waypoints);
}

export async function deleteTest(connection, testId) {
  await connection.runAsync('DELETE FROM reg_tests WHERE id = ?', [testId]);
}

/** Returns the tests of the latest earlier rally that has any, less those already copied. */
export async function readCopyableTests(connection, rallyId) {
  const source = await connection.getFirstAsync(
    `SELECT id FROM rallies
     WHERE id <> ? AND EXISTS (SELECT 1 FROM reg_tests WHERE rallyId = rallies.id)
     ORDER BY startedAt DESC, rowid DESC LIMIT 1`,
    [rallyId],
  );
  if (!source) return [];
  const copies = await connection.getAllAsync(
    'SELECT copiedFromId FROM reg_tests WHERE rallyId = ?',
    [rallyId],
  );
  const sourceTests = await readTests(connection, source.id);
  return sourceTests.filter(({ id }) => !copies.some(({ copiedFromId }) => copiedFromId === id));
}

export async function copyPreviousTests(connection, rallyId, generateId) {
  for (const { id, name, targetsMs } of await readCopyableTests(connection, rallyId)) {
    await upsertTest(connection, { id: generateId(), rallyId, name, targetsMs, copiedFromId: id });
  }
}

export async function deleteRun(connection, runId) {
  await connection.runAsync('DELETE FROM reg_runs WHERE id = ?', [runId]);
}

/** Replaces the stored run and its hits. A retry after its test was deleted writes nothing. */
export async function replaceRun(connection, { hits, ...run }) {
  if (!(await connection.getFirstAsync('SELECT 1 FROM reg_tests WHERE id = ?', [run.testId]))) {
    return;
  }
  await deleteRun(connection, run.id);
  await insertRows(connection, 'reg_runs', [{ ...run, targetsMs: JSON.stringify(run.targetsMs) }]);
  await insertRows(
    connection,
    'reg_hits',
    hits.map((hit) => ({ runId: run.id, ...hit })),
  );
}

export async function finishRunningRuns(connection, rallyId) {
  await connection.runAsync(
    `UPDATE reg_runs SET state = 'finished'
     WHERE state = 'running' AND testId IN (SELECT id FROM reg_tests WHERE rallyId = ?)`,
    [rallyId],
  );
}
