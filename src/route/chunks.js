import simplify from 'simplify-js';

import { getBoundingCorners } from './region';

/**
 * A map rebuilds a whole line whenever its coordinates change, so the route is a list of short
 * lines, and a new fix changes only the last one.
 *
 * @typedef {object} RouteChunk
 * @property {string} key
 * @property {number} segmentIndex
 * @property {number} endT Time of its last point.
 * @property {boolean} isFull A full chunk is simplified and never changes again.
 * @property {{ lat: number, lon: number }[]} positions
 * @property {{ lat: number, lon: number }[]} overviewPositions
 * @property {{ lat: number, lon: number }[]} corners Its bounding box.
 */

const MAX_CHUNK_LENGTH = 240;
// About 1 m, which no zoom level shows under the width of the line.
const SIMPLIFY_TOLERANCE_DEG = 1e-5;
// About 30 m, for zoom levels at which that is one pixel or less.
const OVERVIEW_TOLERANCE_DEG = 3e-4;

function simplifyPositions(positions, toleranceDeg) {
  const points = positions.map((position) => ({ x: position.lon, y: position.lat, position }));
  return simplify(points, toleranceDeg).map(({ position }) => position);
}

function openChunk(previous, { t, segmentIndex }) {
  const isSameSegment = previous?.segmentIndex === segmentIndex;
  const positions = isSameSegment ? [previous.positions.at(-1)] : [];
  return { key: `route-${t}`, segmentIndex, positions };
}

/** Returns `chunks` extended by counted `points`. Untouched chunks keep their identity. */
export function appendPoints(chunks, points) {
  const result = [...chunks];
  let index = 0;
  while (index < points.length) {
    const last = result.at(-1);
    const isContinued = last?.segmentIndex === points[index].segmentIndex && !last.isFull;
    const chunk = isContinued ? result.pop() : openChunk(last, points[index]);
    const positions = [...chunk.positions];
    while (
      positions.length < MAX_CHUNK_LENGTH &&
      points[index]?.segmentIndex === chunk.segmentIndex
    ) {
      positions.push({ lat: points[index].lat, lon: points[index].lon });
      index += 1;
    }
    const isFull = positions.length === MAX_CHUNK_LENGTH;
    result.push({
      ...chunk,
      isFull,
      endT: points[index - 1].t,
      positions: isFull ? simplifyPositions(positions, SIMPLIFY_TOLERANCE_DEG) : positions,
      overviewPositions: simplifyPositions(positions, OVERVIEW_TOLERANCE_DEG),
      corners: getBoundingCorners(positions),
    });
  }
  return result;
}

/** A segment of one point may be an outlier, so it is not drawn. */
export function getDrawableChunks(chunks) {
  return chunks.filter(({ positions }) => positions.length > 1);
}
