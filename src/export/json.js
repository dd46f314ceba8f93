import { forEachTrackPage, readRallyGraph, trackRepository } from '../database';
import { formatUtcTimestamp } from './timestamp';

/** Changes whenever a reader of the previous version could misread a file. */
const FORMAT_VERSION = 1;
const TIME_FIELDS = ['t', 'startedAt', 'endedAt', 'lastFixAt', 'createdAt', 'updatedAt'];
const INTERNAL_FIELDS = ['rallyId', 'testId', 'thumbnail', 'nextWaypointIndex'];

function replaceField(key, value) {
  if (INTERNAL_FIELDS.includes(key)) return undefined;
  return TIME_FIELDS.includes(key) && value !== null ? formatUtcTimestamp(value) : value;
}

function toExportedTest({ targetsMs, ...test }) {
  return { ...test, waypoints: targetsMs.map((targetMs, index) => ({ index, targetMs })) };
}

/** Writes the full rally graph as JSON, in chunks. docs/export-formats.md describes it. */
export async function generateJson(database, rallyId, writeChunk) {
  const graph = await database.read((connection) => readRallyGraph(connection, rallyId));
  const document = {
    format: 'kilomark-rally',
    formatVersion: FORMAT_VERSION,
    ...graph,
    tests: graph.tests.map(toExportedTest),
  };
  // The closing brace is replaced, so that the track can follow page by page.
  writeChunk(JSON.stringify(document, replaceField, 2).replace(/\n}$/, ',\n  "trackPoints": ['));

  let separator = '\n    ';
  await forEachTrackPage(
    (afterT) =>
      database.read((connection) => trackRepository.readTrackPage(connection, rallyId, afterT)),
    (points) => {
      const lines = points.map((point) =>
        JSON.stringify({ ...point, t: formatUtcTimestamp(point.t) }),
      );
      writeChunk(separator + lines.join(',\n    '));
      separator = ',\n    ';
    },
  );
  writeChunk('\n  ]\n}\n');
}
