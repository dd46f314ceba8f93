import { getDistanceM } from '../../src/tripmeter';
import { createFix, createSteadyFixes, START_T } from '../support/straightRoad';
import { startEmptyRally } from '../support/testRally';

const NULL_ISLAND = { lat: 0, lon: 0 };

async function recordDrive(fixes) {
  const rally = await startEmptyRally();
  for (const fix of fixes) await rally.recordFixes([fix]);
  return rally;
}

function moveToNullIsland(fixes, outlierIndex) {
  return fixes.map((fix, index) => (index === outlierIndex ? { ...fix, ...NULL_ISLAND } : fix));
}

it('measures on the WGS84 ellipsoid', () => {
  expect(getDistanceM(NULL_ISLAND, { lat: 1, lon: 0 })).toBeCloseTo(110_574.39, 1);
});

describe('short steps', () => {
  it('adds nothing in 30 parked minutes of 2 m jitter', async () => {
    const fixes = Array.from({ length: 1800 }, (_, second) =>
      createFix(START_T + second * 1000, 2 * (second % 2), { speedMps: 0 }),
    );

    const rally = await recordDrive(fixes);

    expect(rally.getReading().totalM).toBe(0);
  });

  it('counts a crawl at 1.5 m/s', async () => {
    const rally = await recordDrive(createSteadyFixes(0, 100, 1.5));

    expect(rally.getReading().totalM).toBeCloseTo(150, 0);
  });

  it.each([0, null, -1])('counts a drive whose reported speed is always %s', async (speedMps) => {
    const rally = await recordDrive(createSteadyFixes(0, 100, 20, { speedMps }));

    expect(rally.getReading().totalM).toBeCloseTo(2000, 0);
  });
});

describe('jumps', () => {
  it('rejects an outlier in the middle of a drive', async () => {
    const rally = await recordDrive(moveToNullIsland(createSteadyFixes(0, 100), 50));

    expect(rally.getReading().totalM).toBeCloseTo(2000, 0);
  });

  it('recovers when the first fix is the outlier', async () => {
    const rally = await recordDrive(moveToNullIsland(createSteadyFixes(0, 100), 0));

    expect(rally.getReading().totalM).toBeCloseTo(2000, 0);
  });

  it.each([1, 2, 3, 4, 5, 6])('loses no distance to an outlier at index %i', async (index) => {
    const rally = await recordDrive(moveToNullIsland(createSteadyFixes(0, 100), index));

    expect(rally.getReading().totalM).toBeCloseTo(2000, 0);
    expect(await rally.readCountedPoints()).toHaveLength(100);
  });

  it('keeps the distance counted between two early outliers', async () => {
    const fixes = moveToNullIsland(moveToNullIsland(createSteadyFixes(0, 100), 0), 6);

    const rally = await recordDrive(fixes);

    expect(rally.getReading().totalM).toBeCloseTo(2000, 0);
  });

  it('does not take jitter between two near-simultaneous fixes for a jump', async () => {
    const fixes = createSteadyFixes(0, 20).flatMap((fix, second) => [
      fix,
      createFix(fix.t + 10, second * 20 + 2),
    ]);

    const rally = await recordDrive(fixes);

    expect(rally.getReading().totalM).toBeCloseTo(400, 0);
  });
});

describe('rejected fixes', () => {
  it('adds nothing for a cached fix stamped before START', async () => {
    const rally = await recordDrive([
      createFix(START_T - 40_000, -2000),
      ...createSteadyFixes(0, 10),
    ]);

    expect(rally.getReading()).toMatchObject({ totalM: expect.closeTo(200), uncountedM: 0 });
  });

  it.each([-1, 0, 31, null])('stores a fix of accuracy %s as not counted', async (accuracyM) => {
    const rally = await recordDrive([createFix(START_T, 0, { accuracyM })]);

    expect(await rally.readTable('track_points')).toMatchObject([{ counted: 0 }]);
  });

  it('stores a cached fix that arrives late without reading the rally', async () => {
    const rally = await recordDrive(createSteadyFixes(0, 1000));
    rally.queryLog.length = 0;

    await rally.recordFixes([createFix(START_T - 40_000, -2000)]);

    expect(rally.queryLog).toEqual([]);
    expect((await rally.readTable('track_points')).at(-1)).toMatchObject({ counted: 0 });
  });

  it('drops a fix that is dated hours ahead of the clock', async () => {
    const rally = await recordDrive(createSteadyFixes(0, 10));

    await rally.recorder.recordFixes([createFix(START_T + 7 * 3_600_000, 220)]);

    expect(rally.getReading()).toMatchObject({ status: 'running', stageMs: 10_000 });
  });

  it('accepts an accuracy of exactly 30 m', async () => {
    const rally = await recordDrive([createFix(START_T, 0, { accuracyM: 30 })]);

    expect(await rally.readCountedPoints()).toHaveLength(1);
  });

  it.each([{ lat: NaN }, { lat: 91 }, { lon: -181 }])('drops a fix at %j', async (coordinates) => {
    const rally = await recordDrive([createFix(START_T, 0, coordinates)]);

    expect(await rally.readTable('track_points')).toEqual([]);
  });
});

describe('delivery order', () => {
  it('stores repeated timestamps once', async () => {
    const fixes = createSteadyFixes(0, 4);

    const rally = await recordDrive([0, 1, 2, 1, 2, 3, 3, 4].map((second) => fixes[second]));

    expect(rally.getReading().totalM).toBeCloseTo(80, 3);
    expect(await rally.readTable('track_points')).toHaveLength(5);
  });

  it('treats fractional timestamps that round alike as one fix', async () => {
    const rally = await recordDrive([createFix(START_T + 0.2, 0), createFix(START_T + 0.4, 0)]);

    expect(await rally.readTable('track_points')).toMatchObject([{ t: START_T }]);
  });

  it('sees no gap between batches of 120 s', async () => {
    const rally = await startEmptyRally();

    for (let fromS = 0; fromS < 600; fromS += 120) {
      await rally.recordFixes(createSteadyFixes(fromS, fromS + 120, 15));
    }

    expect(rally.getReading()).toMatchObject({ totalM: expect.closeTo(9000), uncountedM: 0 });
  });

  it('applies 70 s of late fixes as if they had arrived in order', async () => {
    const rally = await recordDrive([...createSteadyFixes(0, 20), ...createSteadyFixes(91, 91)]);
    await rally.recorder.resetInterval();
    await rally.recordFixes(createSteadyFixes(92, 100));

    await rally.recordFixes(createSteadyFixes(21, 90));

    expect(rally.getReading()).toMatchObject({
      totalM: expect.closeTo(2000),
      intervalM: expect.closeTo(180),
      uncountedM: 0,
    });
  });

  it('applies fixes that are older than the events in memory', async () => {
    const rally = await recordDrive([
      ...createSteadyFixes(0, 200),
      ...createSteadyFixes(300, 1500),
    ]);

    await rally.recordFixes(createSteadyFixes(201, 299));

    expect(rally.getReading()).toMatchObject({ totalM: expect.closeTo(30_000), uncountedM: 0 });
  });

  it('counts late fixes from before Stop', async () => {
    const rally = await recordDrive(createSteadyFixes(0, 10));
    rally.clock.advanceTo(START_T + 40_000);
    await rally.recorder.stopRally();

    await rally.recordFixes(createSteadyFixes(11, 45));

    expect(await rally.readTable('rallies')).toMatchObject([{ totalM: expect.closeTo(800) }]);
  });
});

it('counts across the end of daylight saving time', async () => {
  const startedAt = Date.parse('2026-10-25T02:59:59+02:00');
  const rally = await startEmptyRally({ startedAt });

  await rally.recordFixes([
    createFix(startedAt, 0),
    createFix(Date.parse('2026-10-25T02:00:00+01:00'), 20),
  ]);

  expect(rally.getReading()).toMatchObject({ totalM: expect.closeTo(20), movingMs: 1000 });
});
