import { wrapLongitude } from './region';

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LAT = 85;

function getMercatorY(lat) {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
}

/** Mercator projection in metres from `origin`, true to scale there; `y` grows southwards. */
export function createProjection(origin) {
  const originY = getMercatorY(origin.lat);
  const radiusM = EARTH_RADIUS_M / Math.cosh(originY);
  return {
    project: ({ lat, lon }) => ({
      x: wrapLongitude(lon - origin.lon) * RADIANS_PER_DEGREE * radiusM,
      y: (originY - getMercatorY(lat)) * radiusM,
    }),
    unproject: ({ x, y }) => ({
      lat: Math.atan(Math.sinh(originY - y / radiusM)) / RADIANS_PER_DEGREE,
      lon: wrapLongitude(origin.lon + x / radiusM / RADIANS_PER_DEGREE),
    }),
  };
}

/** Returns SVG path data through projected `points`. */
export function getPathData(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
