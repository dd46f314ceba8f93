import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { generateGpx } from '../../src/export';
import { parseActions, parseTrace } from './inputFiles';
import { replayTrace } from './replayTrace';

const USAGE = 'usage: npm run -s replay -- TRACE.csv [--actions ACTIONS.json] [--gpx OUTPUT.gpx]';
const REPORTED_FIELDS = [
  'status',
  'endReason',
  'endedAt',
  'totalM',
  'intervalM',
  'uncountedM',
  'movingMs',
  'stageMs',
];

async function parseFile(path, parseText) {
  try {
    return parseText(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    throw new Error(`${path}: ${error.message}`);
  }
}

async function runReplay() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { actions: { type: 'string' }, gpx: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const rows = await parseFile(positionals[0], parseTrace);
  const actions = values.actions ? await parseFile(values.actions, parseActions) : [];
  const { reading, database, rallyId } = await replayTrace(rows, actions);
  if (values.gpx) {
    const chunks = [];
    await generateGpx(database, rallyId, (chunk) => chunks.push(chunk));
    await writeFile(values.gpx, chunks);
  }
  console.log(JSON.stringify(reading, REPORTED_FIELDS));
}

runReplay().catch((error) => {
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
