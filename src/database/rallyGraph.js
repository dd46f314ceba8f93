import { readMarkers } from './markerRepository';
import { readNotes } from './noteRepository';
import { readRally } from './rallyRepository';
import { readTests } from './regularityRepository';
import {
  countTotalCorrections,
  readCorrections,
  readIntervalResets,
  readTaps,
} from './tripRepository';

async function readExistingRally(connection, rallyId) {
  const rally = await readRally(connection, rallyId);
  if (!rally) throw new Error(`Rally ${rallyId} does not exist`);
  return rally;
}

export async function readRallyDetail(connection, rallyId) {
  return {
    rally: await readExistingRally(connection, rallyId),
    correctionCount: await countTotalCorrections(connection, rallyId),
    tests: await readTests(connection, rallyId),
  };
}

/** Reads every record of a rally except its track points, which are read in pages. */
export async function readRallyGraph(connection, rallyId) {
  return {
    rally: await readExistingRally(connection, rallyId),
    taps: await readTaps(connection, rallyId),
    intervalResets: await readIntervalResets(connection, rallyId),
    corrections: await readCorrections(connection, rallyId),
    markers: await readMarkers(connection, rallyId),
    notes: (await readNotes(connection, rallyId)).reverse(),
    tests: await readTests(connection, rallyId),
  };
}
