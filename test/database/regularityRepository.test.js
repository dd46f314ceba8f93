import { randomUUID } from 'node:crypto';

import { rallyRepository, regularityRepository } from '../../src/database';
import { START_T } from '../support/straightRoad';
import { createTestDatabase } from '../support/testDatabase';
import { recordCompleteRally, startTestRally } from '../support/testRally';

function readTests({ database, id }) {
  return database.read((connection) => regularityRepository.readTests(connection, id));
}

function copyTests({ database, id }) {
  return database.write((connection) =>
    regularityRepository.copyPreviousTests(connection, id, randomUUID),
  );
}

async function startAfterRallyWithTests() {
  const storage = createTestDatabase();
  const source = await recordCompleteRally({ storage, startedAt: START_T - 9e8 });
  return { source, rally: await startTestRally({ storage }) };
}

describe('copying tests', () => {
  it('skips earlier rallies that have no tests', async () => {
    const { rally: rallyWithoutTests } = await startAfterRallyWithTests();
    await rallyWithoutTests.recorder.stopRally();
    await rallyWithoutTests.recorder.pendingWrites.flush();
    const rally = await startTestRally({ storage: rallyWithoutTests, startedAt: START_T + 1000 });

    await copyTests(rally);

    expect(await readTests(rally)).toMatchObject([{ name: 'Col de Braus', runs: [] }]);
  });

  it('adds nothing the second time', async () => {
    const { rally } = await startAfterRallyWithTests();
    await copyTests(rally);

    await copyTests(rally);

    expect(await readTests(rally)).toHaveLength(1);
  });

  it('keeps the copies when the source rally is deleted', async () => {
    const { source, rally } = await startAfterRallyWithTests();
    await copyTests(rally);

    await rally.database.write((connection) => rallyRepository.deleteRally(connection, source.id));

    expect(await readTests(rally)).toMatchObject([{ targetsMs: [60_000, 150_000] }]);
  });
});

it('keeps recorded results when a test is edited', async () => {
  const rally = await recordCompleteRally();
  const [test] = await readTests(rally);

  await rally.database.write((connection) =>
    regularityRepository.upsertTest(connection, { ...test, targetsMs: [5000] }),
  );

  expect(await readTests(rally)).toMatchObject([{ targetsMs: [5000], runs: test.runs }]);
});

it('finishes a running run when the rally ends', async () => {
  const rally = await recordCompleteRally();

  expect(await rally.readTable('reg_runs')).toMatchObject([{ state: 'finished' }]);
});
