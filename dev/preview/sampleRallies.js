import { markerRepository, noteRepository, regularityRepository } from '../../src/database';
import { advanceRun, startRun } from '../../src/regularity';
import { createRecorder } from '../../src/tripmeter';
import { generateDrive } from '../simulation/receiver';
import { createMountainRoad } from '../simulation/roads';
import { drawSamplePhoto } from './samplePhoto';

const DAY_MS = 86_400_000;

const SAMPLE_RALLIES = [
  { name: 'Club treasure hunt', daysAgo: 218, durationS: 1900, lat: 44.56, lon: 6.08 },
  { name: 'Three passes classic', daysAgo: 119, durationS: 7700, lat: 46.2, lon: 10.17 },
  { name: 'Autumn vineyards tour', daysAgo: 85, durationS: 4500, lat: 48.08, lon: 7.3 },
  { name: 'Col de Turini loop', daysAgo: 7, durationS: 3900, lat: 43.8776, lon: 7.4478 },
];

const SAMPLE_NOTES = [
  { type: 'checkpoint', text: 'Stamp at the café' },
  { type: 'quiz', text: 'Date over the chapel door: 1731' },
  { type: 'hazard', text: 'Gravel in the left hairpin', hasPhoto: true },
  { type: 'photo', text: 'View from the col', hasPhoto: true },
];

const SAMPLE_TESTS = [
  { name: 'Test 1 · Le Piaon', targetsMs: [75_000, 160_000, 250_000], deltasMs: [600, -1400, 0] },
  {
    name: 'Test 2 · Col de Braus',
    targetsMs: [60_000, 150_000, 220_000, 305_000],
    deltasMs: [3000, -400, 800, -6200],
  },
];

/** Drives the rally through the production recorder, with a correction and a pause on the way. */
async function recordDrive({ database, generateId }, name, fixes) {
  let now = fixes[0].t;
  const recorder = createRecorder({ database, generateId, clock: { now: () => now } });
  await recorder.open();
  const { id } = recorder.startRally({ name });
  const legs = [
    [600, () => recorder.correctDistance({ target: 'total', deltaM: 100 })],
    [1200, recorder.pauseRally],
    [1230, recorder.resumeRally],
    [fixes.length - 1, recorder.stopRally],
  ];
  let startIndex = 0;
  for (const [endIndex, recordTap] of legs) {
    now = fixes[endIndex].t;
    await recorder.recordFixes(fixes.slice(startIndex, endIndex + 1));
    await recordTap();
    startIndex = endIndex + 1;
  }
  await recorder.pendingWrites.flush();
  return id;
}

async function addPins({ database, generateId, photoStore }, rallyId, fixes) {
  const createRecord = (fraction) => {
    const { t, lat, lon, trueM } = fixes[Math.floor(fixes.length * fraction)];
    return { trueM, record: { id: generateId(), rallyId, lat, lon, createdAt: t } };
  };
  for (const [index, { type, text, hasPhoto }] of SAMPLE_NOTES.entries()) {
    const { record, trueM } = createRecord((index + 1) / 5);
    const photoUri = hasPhoto ? await photoStore.copyPhoto(drawSamplePhoto(index)) : null;
    const distances = { totalMAt: trueM, intervalMAt: trueM % 3000 };
    const note = { ...record, ...distances, type, text, photoUri, updatedAt: record.createdAt };
    await database.write((connection) => noteRepository.upsertNote(connection, note));
  }
  const marker = { ...createRecord(0.95).record, label: 'Fuel' };
  await database.write((connection) => markerRepository.insertMarker(connection, marker));
}

function addTests({ database, generateId }, rallyId, rallyStartedAt) {
  return database.write(async (connection) => {
    for (const [index, { name, targetsMs, deltasMs }] of SAMPLE_TESTS.entries()) {
      const test = { id: generateId(), rallyId, name, targetsMs };
      const startedAt = rallyStartedAt + (index + 1) * 600_000;
      const tapTimes = targetsMs.map((targetMs, tap) => startedAt + targetMs + deltasMs[tap]);
      const run = tapTimes.reduce(advanceRun, startRun(test, generateId(), startedAt));
      await regularityRepository.upsertTest(connection, test);
      await regularityRepository.replaceRun(connection, advanceRun(run));
    }
  });
}

export async function loadSampleRallies(services) {
  if (services.recorder.isActive()) throw new Error('End the active rally to load the samples');
  for (const { name, daysAgo, durationS, lat, lon } of SAMPLE_RALLIES) {
    const startedAt = new Date(services.clock.now() - daysAgo * DAY_MS).setHours(9, 40, 0, 0);
    const road = createMountainRoad(name);
    const fixes = generateDrive({ road, durationS, startedAt, seed: name, position: { lat, lon } });
    const rallyId = await recordDrive(services, name, fixes);
    await addPins(services, rallyId, fixes);
    await addTests(services, rallyId, startedAt);
  }
}
