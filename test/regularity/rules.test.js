import {
  advanceRun,
  areTargetsValid,
  getCountdownCue,
  getDeltaDirection,
  getDeltaSeverity,
  getNewTargetMs,
  getRunProgress,
  getTotalErrorMs,
  getWaypointResults,
  skipWaypoint,
  startRun,
} from '../../src/regularity';

const run = startRun({ id: 'test', targetsMs: [60_000, 150_000] }, 'run', 0);

it.each([
  [1000, 'success'],
  [1049, 'success'],
  [1050, 'warning'],
  [1100, 'warning'],
  [5000, 'warning'],
  [5049, 'warning'],
  [5100, 'error'],
])('colours a delta of ±%i ms as %s', (deltaMs, expectedSeverity) => {
  expect(getDeltaSeverity(deltaMs)).toBe(expectedSeverity);
  expect(getDeltaSeverity(-deltaMs)).toBe(expectedSeverity);
});

it.each([
  [-50, 'early'],
  [-49, 'onTime'],
  [49, 'onTime'],
  [50, 'late'],
])('calls a delta of %i ms %s', (deltaMs, expectedDirection) => {
  expect(getDeltaDirection(deltaMs)).toBe(expectedDirection);
});

it('records a hit as elapsed time minus target time', () => {
  expect(advanceRun(run, 59_600).hits).toEqual([
    { waypointIndex: 0, actualMs: 59_600, deltaMs: -400 },
  ]);
});

it('finishes only with a tap after the last waypoint', () => {
  const afterLastWaypoint = advanceRun(advanceRun(run, 60_000), 150_000);

  expect(afterLastWaypoint.state).toBe('running');
  expect(advanceRun(afterLastWaypoint, 155_000).state).toBe('finished');
});

it('reports a skipped waypoint as missed', () => {
  const results = getWaypointResults(skipWaypoint(run));

  expect(results.map(({ isMissed }) => isMissed)).toEqual([true, false]);
});

it('measures progress within the current leg', () => {
  expect(getRunProgress(advanceRun(run, 63_000), 105_000)).toMatchObject({
    remainingMs: 45_000,
    legFraction: 0.5,
  });
});

it('adds early and late errors instead of cancelling them', () => {
  expect(getTotalErrorMs(advanceRun(advanceRun(run, 63_000), 149_600))).toBe(3400);
});

it.each([
  [4010, 3990, null],
  [3010, 2990, 'tick'],
  [2990, 2960, null],
  [1010, 1000, 'tick'],
  [10, -10, 'zero'],
  [-10, -1010, null],
  [9000, -4000, null],
])('cues the countdown from %i to %i ms with %s', (previousMs, remainingMs, expectedCue) => {
  expect(getCountdownCue(previousMs, remainingMs)).toBe(expectedCue);
});

it.each([
  [[], false],
  [[0], false],
  [[1000, 1000], false],
  [[2000, 1000], false],
  [[1000, 1100], true],
])('validates the targets %j as %s', (targetsMs, isValid) => {
  expect(areTargetsValid(targetsMs)).toBe(isValid);
});

it('keeps a new waypoint within the range of the wheels', () => {
  expect(getNewTargetMs([7_259_500])).toBe(7_259_900);
});
