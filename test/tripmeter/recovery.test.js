import { createSteadyFixes } from '../support/straightRoad';
import { insertNote, startEmptyRally, startTestRally } from '../support/testRally';

it('continues after a kill and counts the short gap', async () => {
  const rally = await startTestRally({ speedMps: 15 });
  await rally.simulator.driveDistance(41_100, 15);
  await rally.recorder.resetInterval();
  await rally.simulator.driveDistance(1200, 15);

  await rally.restart();
  await rally.recordFixes(rally.simulator.generateFixes(20, 15).slice(-1));

  expect(rally.getReading()).toMatchObject({
    totalM: expect.closeTo(42_600),
    intervalM: expect.closeTo(1500),
  });
});

it('reads as many rows at a cold start after 3 hours as after 10 minutes', async () => {
  async function countRowsRead(durationS) {
    const rally = await startEmptyRally();
    await rally.recordFixes(createSteadyFixes(0, durationS));
    rally.queryLog.length = 0;
    await rally.restart();
    return rally.queryLog.reduce((total, { rowCount }) => total + rowCount, 0);
  }

  expect(await countRowsRead(3 * 3600)).toBe(await countRowsRead(600));
});

it('rebuilds the state when the snapshots have been deleted', async () => {
  const rally = await startTestRally();
  await rally.simulator.driveDistance(6000);
  await rally.connection.runAsync('DELETE FROM trip_snapshots');

  await rally.restart();

  expect(rally.getReading().totalM).toBeCloseTo(6000);
});

it('refuses a second active rally', async () => {
  const { recorder } = await startTestRally();

  expect(() => recorder.startRally({ name: 'Second' })).toThrow(/is active/);
});

it('pins a note without a position at the first valid fix', async () => {
  const rally = await startEmptyRally();
  await insertNote(rally, { lat: null, lon: null });

  await rally.simulator.sendFix();

  expect(await rally.readTable('notes')).toMatchObject([rally.simulator.getPosition()]);
});

it('moves such a note on when the first fix proves to be an outlier', async () => {
  const rally = await startEmptyRally();
  await insertNote(rally, { lat: null, lon: null });
  await rally.recordFixes(createSteadyFixes(0, 0, 20, { lat: 0, lon: 0 }));

  await rally.simulator.driveDistance(20);

  expect(await rally.readTable('notes')).toMatchObject([rally.simulator.getPosition()]);
});

describe('while every write fails', () => {
  async function driveWithFailingWrites(durationS) {
    const rally = await startTestRally();
    rally.faults.failWrites = true;
    for (let second = 0; second < durationS; second += 1) await rally.simulator.driveDistance(20);
    await rally.recorder.resetInterval();
    return rally;
  }

  it('keeps counting', async () => {
    const { getReading } = await driveWithFailingWrites(120);

    expect(getReading()).toMatchObject({ totalM: expect.closeTo(2400), intervalM: 0 });
  });

  it.each([120, 1200])('stores every fix and tap of %i s afterwards', async (durationS) => {
    const { faults, simulator, readTable } = await driveWithFailingWrites(durationS);

    faults.failWrites = false;
    await simulator.driveDistance(20);

    expect(await readTable('track_points')).toHaveLength(durationS + 2);
    expect(await readTable('interval_resets')).toHaveLength(1);
  });

  it('keeps every unwritten event in memory, for fixes that arrive 20 minutes late', async () => {
    const { faults, recordFixes, getReading } = await startTestRally();
    faults.failWrites = true;
    await recordFixes([...createSteadyFixes(1, 100), ...createSteadyFixes(200, 1400)]);

    await recordFixes(createSteadyFixes(101, 199));

    expect(getReading()).toMatchObject({ totalM: expect.closeTo(28_000), uncountedM: 0 });
  });

  it('stores the end of the rally afterwards', async () => {
    const { faults, recorder, readTable } = await driveWithFailingWrites(10);
    await recorder.stopRally();
    await recorder.pendingWrites.flush();

    faults.failWrites = false;

    expect(await readTable('rallies')).toMatchObject([{ status: 'ended' }]);
  });

  it('returns the unwritten points with the track', async () => {
    const { recorder } = await driveWithFailingWrites(120);

    expect(await recorder.readTrackPage(0)).toHaveLength(121);
  });

  it('drops the pending writes of a discarded rally', async () => {
    const { recorder, id } = await driveWithFailingWrites(10);

    recorder.discardRally(id);

    expect(recorder.pendingWrites.hasEntries(id)).toBe(false);
  });
});

describe('when the read that very late fixes need fails', () => {
  async function failLateBatch() {
    const rally = await startEmptyRally();
    await rally.recordFixes([...createSteadyFixes(0, 100), ...createSteadyFixes(200, 1500)]);
    rally.faults.failReads = true;
    await expect(rally.recordFixes(createSteadyFixes(101, 199))).rejects.toThrow('disk I/O error');
    return rally;
  }

  it('still counts newer fixes', async () => {
    const { recordFixes, getReading } = await failLateBatch();
    const { totalM } = getReading();

    await recordFixes(createSteadyFixes(1501, 1510)).catch(() => {});

    expect(getReading().totalM).toBeCloseTo(totalM + 200);
  });

  it('applies them with the first batch after reads recover', async () => {
    const { faults, recordFixes, getReading } = await failLateBatch();

    faults.failReads = false;
    await recordFixes(createSteadyFixes(1501, 1501));

    expect(getReading().totalM).toBeCloseTo(30_020);
  });
});
