import { getRegionCorners, wrapLongitude } from './region';

/**
 * A camera is the projected point at the centre of the map, and its scale in pixels per metre.
 *
 * @typedef {{ x: number, y: number, scale: number }} Camera
 * @typedef {{ width: number, height: number, padding: { top: number, bottom: number } }} Frame
 */

const MIN_SCALE = 1 / 20_000;
const MAX_SCALE = 4;
const MIN_USABLE_HEIGHT = 48;

function clampScale(scale) {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

function getUsableHeight({ height, padding }) {
  return Math.max(MIN_USABLE_HEIGHT, height - padding.top - padding.bottom);
}

export function fitCamera(region, projection, frame) {
  const [southWest, northEast] = getRegionCorners(region).map(projection.project);
  const scale = Math.min(
    frame.width / Math.abs(northEast.x - southWest.x),
    getUsableHeight(frame) / Math.abs(northEast.y - southWest.y),
  );
  return { ...projection.project(region), scale: clampScale(scale) };
}

export function panCamera({ x, y, scale }, deltaX, deltaY) {
  return { x: x - deltaX / scale, y: y - deltaY / scale, scale };
}

export function zoomCamera(camera, factor) {
  return { ...camera, scale: clampScale(camera.scale * factor) };
}

/** Converts between positions and pixels for one camera. */
export function createViewport(camera, projection, frame) {
  const { scale } = camera;
  const usableHeight = getUsableHeight(frame);
  const offsetX = frame.width / 2 - camera.x * scale;
  const offsetY = frame.padding.top + usableHeight / 2 - camera.y * scale;

  function toPixel(position) {
    const { x, y } = projection.project(position);
    return { x: x * scale + offsetX, y: y * scale + offsetY };
  }

  function toPosition({ x, y }) {
    return projection.unproject({ x: (x - offsetX) / scale, y: (y - offsetY) / scale });
  }

  /** True if the box between two corner pixels reaches into the frame or its `margin`. */
  function isVisible(cornerA, cornerB = cornerA, margin = 24) {
    return (
      Math.max(cornerA.x, cornerB.x) >= -margin &&
      Math.min(cornerA.x, cornerB.x) <= frame.width + margin &&
      Math.max(cornerA.y, cornerB.y) >= -margin &&
      Math.min(cornerA.y, cornerB.y) <= frame.height + margin
    );
  }

  const northWest = toPosition({ x: 0, y: frame.padding.top });
  const southEast = toPosition({ x: frame.width, y: frame.padding.top + usableHeight });
  const region = {
    ...projection.unproject(camera),
    latDelta: northWest.lat - southEast.lat,
    lonDelta: Math.abs(wrapLongitude(southEast.lon - northWest.lon)),
  };
  return { ...frame, scale, offsetX, offsetY, region, toPixel, toPosition, isVisible };
}

/** Returns the largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
export function roundDownToStep(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return [5, 2, 1].find((step) => step * magnitude <= value) * magnitude;
}

/** Keeps the first of any `{ x, y }` items that are closer than `width` and `height` pixels. */
export function removeOverlaps(items, width, height) {
  const retained = [];
  for (const item of items) {
    const overlaps = ({ x, y }) => Math.abs(x - item.x) < width && Math.abs(y - item.y) < height;
    if (!retained.some(overlaps)) retained.push(item);
  }
  return retained;
}
