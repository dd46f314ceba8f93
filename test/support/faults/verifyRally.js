import assert from 'node:assert/strict';

import { rallyRepository, tripRepository } from '../../../src/database';
import { getReading } from '../../../src/tripmeter';
import { createEventLog } from '../../../src/tripmeter/eventLog';
import { BEFORE_ALL_EVENTS_T, createTripState } from '../../../src/tripmeter/tripState';

const TOLERANCE_PER_INTERRUPTION_M = 50;
/** Position noise along the road and across it, for a rally without any interruption. */
const NOISE_TOLERANCE_M = 15;

function assertClose(actual, expected, name) {
  assert.ok(Math.abs(actual - expected) < 0.01, `${name}: ${actual}, expected ${expected}`);
}

async function sumTotalCorrections(connection, tapTypePattern) {
  const { sumM } = await connection.getFirstAsync(
    `SELECT TOTAL(corrections.deltaM) AS sumM FROM corrections
     JOIN taps ON taps.sequence = corrections.tapSequence
     WHERE corrections.target = 'total' AND taps.type LIKE ?`,
    [tapTypePattern],
  );
  return sumM;
}

function verifyNothingIsLost({ expectedFixTimes, storedTaps, undoCount }, { points, taps }) {
  const fixTimes = new Set(points.map(({ t }) => t));
  assert.deepEqual(
    [...expectedFixTimes].filter((t) => !fixTimes.has(t)),
    [],
    'stored fixes are missing',
  );
  const tapKeys = new Set(taps.map(({ t, type }) => type + t));
  const missingTaps = [...storedTaps].filter((key) => !tapKeys.has(key));
  assert.ok(missingTaps.length <= undoCount, `${undoCount} undos removed ${missingTaps}`);
}

/** The stored rows must equal one uninterrupted replay of the stored events. */
function verifyDerivedRows(rally, { points, taps }) {
  const log = createEventLog({ snapshot: createTripState(rally.startedAt), points: [], taps: [] });
  const fixes = points.map(({ counted, segmentIndex, ...fix }) => ({ ...fix, type: 'fix' }));
  const changes = log.addEvents([...fixes, ...taps]);
  assert.deepEqual(points, changes.points, 'track points differ from a replay');
  const reading = getReading(log.getState(), rally.endedAt);
  for (const field of ['totalM', 'intervalM', 'measuredM', 'excludedM', 'movingMs']) {
    assertClose(rally[field], reading[field], field);
  }
}

/** Throws if the outcome of `simulateRally` breaks an invariant. Returns its distance error. */
export async function verifyRally(outcome) {
  const { connection, recorder } = outcome.phone;
  const rally = await rallyRepository.readRally(connection, recorder.getState().rally.id);
  const events = await tripRepository.readEvents(
    connection,
    rally.id,
    BEFORE_ALL_EVENTS_T,
    rally.endedAt,
  );
  verifyNothingIsLost(outcome, events);
  verifyDerivedRows(rally, events);
  const correctionsM = await sumTotalCorrections(connection, '%');
  assertClose(rally.totalM, rally.measuredM + correctionsM, 'measured plus corrections');

  const displayedM = rally.excludedM + (await sumTotalCorrections(connection, 'addUncounted%'));
  const errorM = Math.abs(rally.measuredM + displayedM - outcome.trueM);
  const limitM = outcome.interruptionCount * TOLERANCE_PER_INTERRUPTION_M || NOISE_TOLERANCE_M;
  assert.ok(errorM <= limitM, `distance error ${errorM} m exceeds ${limitM} m`);
  return errorM;
}
