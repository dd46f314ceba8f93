import { createFix } from '../support/straightRoad';
import { startTestRally } from '../support/testRally';

const HOUR_MS = 3_600_000;

function parkAt(isoTime) {
  return startTestRally({ startedAt: Date.parse(isoTime), speedMps: 0 });
}

function checkIdleAfter({ clock, recorder }, durationMs) {
  clock.advance(durationMs);
  recorder.checkIdle();
}

it.each([
  ['2027-01-10T22:00+01:00', '2027-01-11T04:00+01:00'],
  ['2027-01-11T00:30+01:00', '2027-01-11T04:00+01:00'],
  ['2027-01-11T01:00+01:00', '2027-01-11T04:00+01:00'],
  ['2027-01-11T01:30+01:00', '2027-01-11T07:30+01:00'],
  ['2027-01-11T10:00+01:00', '2027-01-11T16:00+01:00'],
  ['2026-10-25T00:30+02:00', '2026-10-25T04:00+01:00'],
])('ends a rally parked from %s at %s', async (parkedAt, expectedEnd) => {
  const rally = await parkAt(parkedAt);

  checkIdleAfter(rally, 20 * HOUR_MS);

  expect(rally.getReading()).toMatchObject({
    endReason: 'auto_idle',
    endedAt: Date.parse(expectedEnd),
  });
});

it('keeps running until the timeout', async () => {
  const rally = await parkAt('2027-01-11T10:00+01:00');

  checkIdleAfter(rally, 6 * HOUR_MS - 1);

  expect(rally.getReading().status).toBe('running');
});

it('leaves the idle hours out of the duration', async () => {
  const rally = await startTestRally();
  await rally.simulator.driveDistance(1200);

  checkIdleAfter(rally, 7 * HOUR_MS);

  expect(await rally.readTable('rallies')).toMatchObject([{ movingMs: 60_000 }]);
});

it('ends the rally before it applies a fix that arrives after the timeout', async () => {
  const { clock, recordFixes, getReading } = await parkAt('2027-01-11T10:00+01:00');

  await recordFixes([createFix(clock.now() + 7 * HOUR_MS, 5000)]);

  expect(getReading()).toMatchObject({ status: 'ended', uncountedM: 0 });
});

it('does not end a rally whose late batch shows movement', async () => {
  const { clock, recordFixes, getReading } = await parkAt('2027-01-11T10:00+01:00');
  const hourlyFixes = [2, 4, 6.5].map((hours) =>
    createFix(clock.now() + hours * HOUR_MS, hours * 500),
  );

  await recordFixes(hourlyFixes);

  expect(getReading().status).toBe('running');
});

describe('a paused rally', () => {
  async function pauseOvernight() {
    const rally = await parkAt('2027-01-10T22:00+01:00');
    await rally.recorder.pauseRally();
    checkIdleAfter(rally, 9 * HOUR_MS);
    return rally;
  }

  it('never ends by itself, but stops needing location', async () => {
    const { recorder, getReading } = await pauseOvernight();

    expect(getReading().status).toBe('paused');
    expect(recorder.isLocationNeeded()).toBe(false);
  });

  it('restarts its idle time on Resume', async () => {
    const rally = await pauseOvernight();

    await rally.recorder.resumeRally();
    checkIdleAfter(rally, HOUR_MS);

    expect(rally.recorder.isLocationNeeded()).toBe(true);
  });
});
