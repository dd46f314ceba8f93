import * as fc from 'fast-check';

import { createFix, START_T } from '../support/straightRoad';
import { startEmptyRally } from '../support/testRally';

const PARAMETERS = { seed: 20_270_110, numRuns: 120 };

const UNDOABLE_TAPS = [
  (recorder) => recorder.resetInterval(),
  (recorder) => recorder.correctDistance({ target: 'total', deltaM: -100 }),
  (recorder) => recorder.correctDistance({ target: 'interval', deltaM: 10 }),
  (recorder) => recorder.correctDistance({ target: 'total', valueM: 1500 }),
  (recorder) => recorder.zeroDistances(),
  (recorder) => recorder.addUncountedDistance(),
  (recorder) => recorder.dismissUncountedDistance(),
];
const STATUS_TAPS = [(recorder) => recorder.pauseRally(), (recorder) => recorder.resumeRally()];

function chooseWeighted(...entries) {
  return fc.oneof(...entries.map(([weight, value]) => ({ weight, arbitrary: fc.constant(value) })));
}

/** Steps of a drive with gaps, crawls, outliers and poor accuracy, each with an optional tap. */
function createDriveArbitrary(taps) {
  const step = fc.record({
    elapsedMs: chooseWeighted([12, 1000], [4, 15_000], [1, 150], [1, 90_000]),
    speedMps: fc.constantFrom(0, 0.5, 2, 8, 25),
    overrides: chooseWeighted(
      [16, {}],
      [1, { lat: 0, lon: 0 }],
      [1, { accuracyM: 50 }],
      [2, { speedMps: null }],
    ),
    tapIndex: fc.integer({ min: 0, max: 5 * taps.length }),
    tapFraction: fc.constantFrom(0, 0.3, 0.9),
  });
  return fc.array(step, { minLength: 10, maxLength: 160, size: 'max' }).map((steps) => {
    let t = START_T;
    let distanceM = 0;
    return steps.flatMap(({ elapsedMs, speedMps, overrides, tapIndex, tapFraction }) => {
      const tapEvent = { t: Math.round(t + elapsedMs * tapFraction), tap: taps[tapIndex] };
      t += elapsedMs;
      distanceM += (speedMps * elapsedMs) / 1000;
      const fixEvent = { t, fix: createFix(t, distanceM, { speedMps, ...overrides }) };
      return tapEvent.tap ? [tapEvent, fixEvent] : [fixEvent];
    });
  });
}

const driveArbitrary = createDriveArbitrary([...UNDOABLE_TAPS, ...STATUS_TAPS]);

async function applyEvents(rally, events) {
  for (const { t, fix, tap } of events) {
    rally.clock.advanceTo(t);
    await (fix ? rally.recordFixes([fix]) : tap(rally.recorder));
  }
  await rally.recorder.pendingWrites.flush();
}

async function readOutcome(rally) {
  const readRows = async (table) => {
    const rows = (await rally.readTable(table)).map(({ id, rallyId, ...row }) => row);
    return rows.sort((a, b) => a.t - b.t || a.tapSequence - b.tapSequence);
  };
  return {
    reading: rally.getReading(),
    points: await readRows('track_points'),
    resets: await readRows('interval_resets'),
    corrections: await readRows('corrections'),
  };
}

async function runInOrder(events) {
  const rally = await startEmptyRally();
  await applyEvents(rally, events);
  return rally;
}

function assertProperty(...arbitrariesAndPredicate) {
  return fc.assert(fc.asyncProperty(...arbitrariesAndPredicate), PARAMETERS);
}

it('gives the same result when fixes are duplicated, batched or delayed', () => {
  const delays = fc.infiniteStream(fc.array(fc.nat(150), { minLength: 1, maxLength: 2 }));
  return assertProperty(driveArbitrary, delays, async (events, delayStream) => {
    const rally = await startEmptyRally();
    const batches = events.map(() => []);
    for (const [index, { t, fix, tap }] of events.entries()) {
      for (const delay of fix ? delayStream.next().value : []) {
        batches[Math.min(index + (delay % 3 === 0 ? delay : 0), events.length - 1)].push(fix);
      }
      rally.clock.advanceTo(t);
      await tap?.(rally.recorder);
      await rally.recordFixes(batches[index]);
    }

    expect(await readOutcome(rally)).toEqual(await readOutcome(await runInOrder(events)));
  });
});

it('gives the same result after a restart at any point', () =>
  assertProperty(driveArbitrary, fc.nat(), async (events, randomIndex) => {
    const restartIndex = randomIndex % events.length;
    const rally = await runInOrder(events.slice(0, restartIndex));

    await rally.restart();
    await applyEvents(rally, events.slice(restartIndex));

    expect(await readOutcome(rally)).toEqual(await readOutcome(await runInOrder(events)));
  }));

it('never changes the total by a reset', () => {
  const [reset] = UNDOABLE_TAPS;
  return assertProperty(createDriveArbitrary([reset, ...STATUS_TAPS]), async (events) => {
    const withResets = await runInOrder(events);

    const withoutResets = await runInOrder(events.filter(({ tap }) => tap !== reset));

    expect(withResets.getReading().totalM).toBeCloseTo(withoutResets.getReading().totalM, 6);
  });
});

it('restores the reading by undo, with the distance driven since the tap', () =>
  assertProperty(
    driveArbitrary,
    fc.constantFrom(...UNDOABLE_TAPS),
    fc.nat(),
    async (events, tap, randomIndex) => {
      const earlierEvents = events.slice(0, 1 + (randomIndex % events.length));
      const tapEvent = { t: earlierEvents.at(-1).t + 400, tap };
      const laterFixes = events.filter(({ t, fix }) => fix && t > tapEvent.t);
      const rally = await runInOrder([...earlierEvents, tapEvent, ...laterFixes]);
      const expected = await runInOrder([...earlierEvents, ...laterFixes]);
      expected.clock.advanceTo(rally.clock.now());

      await rally.recorder.undoTap();

      expect(await readOutcome(rally)).toEqual(await readOutcome(expected));
    },
  ));
