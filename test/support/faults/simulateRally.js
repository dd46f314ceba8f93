import { createRandom } from '../../../dev/simulation/random';
import { createReceiver } from '../../../dev/simulation/receiver';
import { createTestClock, getRoadPosition } from '../straightRoad';
import { createSimulatedPhone, flushMicrotasks } from './simulatedPhone';

const DURATION_S = 1800;
/** The first and last seconds are free of faults, so that both ends of the drive are known. */
const MARGIN_S = 10;

/** Each condition starts at random, `meanCount` times a rally, and lasts up to `maxS`. */
const CONDITIONS = {
  gap: { meanCount: 2, maxS: 150 },
  poorAccuracy: { meanCount: 1, maxS: 90 },
  revokedPermission: { meanCount: 0.5, maxS: 200 },
  killed: { meanCount: 2, maxS: 120 },
  paused: { meanCount: 1.5, maxS: 120 },
  failingWrites: { meanCount: 1.5, maxS: 200 },
  slowWrites: { meanCount: 2, maxS: 60 },
  delayedDelivery: { meanCount: 3, maxS: 120 },
  parked: { meanCount: 2, maxS: 90 },
};
const INTERRUPTIONS = ['gap', 'poorAccuracy', 'revokedPermission', 'killed', 'paused'];

const TAPS = [
  (recorder) => recorder.resetInterval(),
  (recorder) => recorder.resetInterval(),
  (recorder) => recorder.correctDistance({ target: 'total', deltaM: -100 }),
  (recorder) => recorder.correctDistance({ target: 'interval', deltaM: 10 }),
  (recorder, t) => recorder.correctDistance({ target: 'total', valueM: 9000, t: t - 4000 }),
  (recorder) => recorder.addUncountedDistance(),
  (recorder) => recorder.dismissUncountedDistance(),
];

/**
 * Drives one rally along a straight road through random faults.
 *
 * @returns The phone after Stop, the true distance, and the keys of the fixes and taps that were
 *   in the database at any kill or were delivered to the last process.
 */
export async function simulateRally(seed) {
  const { sampleUniform } = createRandom(`faults:${seed}`);
  const hasChance = (probability) => sampleUniform() < probability;
  const measureFix = createReceiver(seed);
  const clock = createTestClock();
  const phone = createSimulatedPhone(clock);
  const endSeconds = {};
  const deliveries = [];
  const operations = [];
  const car = { distanceM: 0, speedMps: 0, targetSpeedMps: 20 };
  const outcome = { interruptionCount: 0, undoCount: 0, expectedFixTimes: new Set() };
  const storedTaps = new Set();
  let unconfirmedFixTimes = [];

  function updateConditions(second) {
    const canStart = second > MARGIN_S && second < DURATION_S - MARGIN_S;
    const conditions = {};
    for (const [name, { meanCount, maxS }] of Object.entries(CONDITIONS)) {
      if (canStart && !(endSeconds[name] > second) && hasChance(meanCount / DURATION_S)) {
        endSeconds[name] = Math.min(second + sampleUniform(1, maxS), DURATION_S - MARGIN_S);
        if (INTERRUPTIONS.includes(name)) outcome.interruptionCount += 1;
      }
      conditions[name] = endSeconds[name] > second;
    }
    return conditions;
  }

  async function killProcess() {
    await phone.kill();
    const read = (sql) => phone.connection.getAllAsync(sql);
    (await read('SELECT t FROM track_points')).forEach(({ t }) => outcome.expectedFixTimes.add(t));
    (await read('SELECT t, type FROM taps')).forEach(({ t, type }) => storedTaps.add(type + t));
    unconfirmedFixTimes = [];
    operations.length = 0;
  }

  function moveCar({ parked }) {
    if (hasChance(0.01)) car.targetSpeedMps = sampleUniform(2, 36);
    const changeMps = Math.max(-3, Math.min(2, (parked ? 0 : car.targetSpeedMps) - car.speedMps));
    car.distanceM += car.speedMps + changeMps / 2;
    car.speedMps += changeMps;
  }

  function scheduleFix(second, conditions) {
    if (conditions.gap || conditions.revokedPermission || conditions.killed) return;
    const fix = measureFix({ ...car, ...getRoadPosition(car.distanceM) }, clock.now());
    if (conditions.poorAccuracy) fix.accuracyM = 60;
    if (second > MARGIN_S && second < DURATION_S - MARGIN_S && hasChance(0.003)) fix.lon += 0.5;
    // Odd-numbered delays are long enough to reach behind the events that the recorder retains.
    const delayEndS =
      endSeconds.delayedDelivery + (Math.floor(endSeconds.delayedDelivery) % 2) * 800;
    deliveries.push({ fix, dueS: conditions.delayedDelivery ? delayEndS : second });
    if (hasChance(0.05)) deliveries.push({ fix, dueS: second + sampleUniform(0, 30) });
  }

  function deliverFixes(second) {
    deliveries.sort((a, b) => b.dueS - a.dueS);
    const fixes = [];
    while (deliveries.at(-1)?.dueS <= second) fixes.push(deliveries.pop().fix);
    unconfirmedFixTimes.push(...fixes.map(({ t }) => t));
    operations.push(phone.recorder.recordFixes(fixes));
  }

  function performTaps({ paused }) {
    const { recorder } = phone;
    operations.push(paused ? recorder.pauseRally() : recorder.resumeRally());
    if (hasChance(0.02)) {
      operations.push(TAPS[Math.floor(sampleUniform(0, TAPS.length))](recorder, clock.now()));
    } else if (hasChance(0.004)) {
      outcome.undoCount += 1;
      operations.push(recorder.undoTap());
    }
  }

  await phone.launch();
  phone.recorder.startRally({ name: `Seed ${seed}` });
  for (let second = 0; second <= DURATION_S; second += 1) {
    const conditions = updateConditions(second);
    phone.areWritesFailing = conditions.failingWrites;
    phone.areWritesSlow = conditions.slowWrites;
    phone.releaseWrites();
    if (conditions.killed && phone.recorder) await killProcess();
    if (!conditions.killed && !phone.recorder) await phone.launch();

    scheduleFix(second, conditions);
    if (phone.recorder) deliverFixes(second === DURATION_S ? Infinity : second);
    await flushMicrotasks();
    if (second === DURATION_S) break;

    const tapOffsetMs = Math.floor(sampleUniform(0, 1000));
    clock.advance(tapOffsetMs);
    if (phone.recorder) performTaps(conditions);
    clock.advance(1000 - tapOffsetMs);
    moveCar(conditions);
  }
  await Promise.all(operations);
  await phone.recorder.stopRally();
  await phone.recorder.pendingWrites.flush();
  unconfirmedFixTimes.forEach((t) => outcome.expectedFixTimes.add(t));
  return { ...outcome, storedTaps, phone, trueM: car.distanceM };
}
