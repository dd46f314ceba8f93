import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseGpx } from '../support/gpx';
import { createSteadyFixes, START_T } from '../support/straightRoad';

const HEADER = 't,lat,lon,accuracyM,speedMps';
const ROWS = createSteadyFixes(0, 100).map((fix) => Object.values(fix).join());
const TRACE = [HEADER, ...ROWS].join('\n');

const directory = mkdtempSync(path.join(tmpdir(), 'kilomark-replay-'));
const getPath = (fileName) => path.join(directory, fileName);

afterAll(() => rmSync(directory, { recursive: true }));

function runReplay(trace, actions = [], options = []) {
  writeFileSync(getPath('trace.csv'), trace);
  writeFileSync(getPath('actions.json'), JSON.stringify(actions));
  const parameters = [getPath('trace.csv'), '--actions', getPath('actions.json'), ...options];
  return spawnSync(process.execPath, ['--import=tsx', 'dev/replay/cli.js', ...parameters], {
    encoding: 'utf8',
  });
}

it('prints the reading after the trace and its actions', () => {
  const { stdout } = runReplay(TRACE, [
    { t: START_T + 50_000, type: 'reset' },
    { t: START_T + 60_000, type: 'correct', target: 'total', deltaM: 10 },
    { t: START_T + 70_000, type: 'restart' },
    { t: START_T + 80_000, type: 'undo' },
    { t: START_T + 100_000, type: 'stop' },
  ]);

  expect(JSON.parse(stdout)).toEqual({
    status: 'ended',
    endReason: 'user',
    endedAt: START_T + 100_000,
    totalM: expect.closeTo(2000),
    intervalM: expect.closeTo(1000),
    uncountedM: 0,
    movingMs: 100_000,
    stageMs: 50_000,
  });
});

it('reads a trace as a spreadsheet saves it', () => {
  const { stdout } = runReplay(`\uFEFF${[HEADER, ...ROWS, '', ',,,,'].join('\r\n')}`);

  expect(JSON.parse(stdout).totalM).toBeCloseTo(2000);
});

it('writes the track with --gpx', () => {
  runReplay(TRACE, [], ['--gpx', getPath('track.gpx')]);

  expect(parseGpx(readFileSync(getPath('track.gpx'), 'utf8')).segments[0]).toHaveLength(101);
});

it.each([
  ['a wrong header', 'time,x\n1,2', [], /trace\.csv: row 1: expected header/],
  [
    'a word for a number',
    `${HEADER}\n${ROWS[0]}\n1,north,7,5,0`,
    [],
    /row 3: lat must be a number/,
  ],
  ['a missing column', `${HEADER}\n1,2`, [], /row 2: /],
  ['an unknown action', TRACE, [{ t: 1, type: 'fly' }], /actions\.json: row 1: type/],
])('fails on %s with one line that names the row', (_, trace, actions, expectedMessage) => {
  const { status, stderr } = runReplay(trace, actions);

  expect(status).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(expectedMessage)]);
});
