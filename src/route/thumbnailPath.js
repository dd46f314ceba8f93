import { createProjection, getPathData } from './projection';
import { getBoundingRegion } from './region';
import { createViewport, fitCamera } from './viewport';

function splitSegments(points) {
  const segments = new Map();
  for (const [lat, lon, segmentIndex] of points) {
    segments.set(segmentIndex, [...(segments.get(segmentIndex) ?? []), { lat, lon }]);
  }
  return [...segments.values()].filter((positions) => positions.length > 1);
}

/** Returns SVG path data that fits a rally's thumbnail points into a square, or null for none. */
export function getThumbnailPathData(points, size) {
  const segments = splitSegments(points);
  const region = getBoundingRegion(segments.flat());
  if (!region) return null;
  const frame = { width: size, height: size, padding: { top: 0, bottom: 0 } };
  const projection = createProjection(region);
  const { toPixel } = createViewport(fitCamera(region, projection, frame), projection, frame);
  return segments.map((positions) => getPathData(positions.map(toPixel))).join('');
}
