/**
 * @typedef {{ lat: number, lon: number, latDelta: number, lonDelta: number }} Region
 */

const MIN_SPAN_DEG = 0.004;
const MARGIN_FACTOR = 1.3;

/** Wraps a longitude, or a difference of longitudes, into [-180, 180). */
export function wrapLongitude(degrees) {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Returns the south-west and north-east corners. Their longitudes are continuous across 180°. */
export function getBoundingCorners(positions) {
  const referenceLon = positions[0].lon;
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => referenceLon + wrapLongitude(lon - referenceLon));
  return [
    { lat: Math.min(...lats), lon: Math.min(...lons) },
    { lat: Math.max(...lats), lon: Math.max(...lons) },
  ];
}

/** Returns the {@link Region} that shows all `positions` with a margin, or null for none. */
export function getBoundingRegion(positions) {
  if (positions.length === 0) return null;
  const [southWest, northEast] = getBoundingCorners(positions);
  return {
    lat: (southWest.lat + northEast.lat) / 2,
    lon: wrapLongitude((southWest.lon + northEast.lon) / 2),
    latDelta: Math.min(
      160,
      Math.max(MIN_SPAN_DEG, (northEast.lat - southWest.lat) * MARGIN_FACTOR),
    ),
    lonDelta: Math.min(
      360,
      Math.max(MIN_SPAN_DEG, (northEast.lon - southWest.lon) * MARGIN_FACTOR),
    ),
  };
}

export function getRegionAround({ lat, lon }, spanDeg) {
  return { lat, lon, latDelta: spanDeg, lonDelta: spanDeg };
}

export function getRegionCorners({ lat, lon, latDelta, lonDelta }) {
  return [
    { lat: lat - latDelta / 2, lon: lon - lonDelta / 2 },
    { lat: lat + latDelta / 2, lon: lon + lonDelta / 2 },
  ];
}

/** Returns a coarse region that contains `region`, and stays the same while it moves a little. */
export function snapRegion({ lat, lon, latDelta, lonDelta }) {
  const stepDeg = 2 ** Math.ceil(Math.log2(Math.max(latDelta, lonDelta, MIN_SPAN_DEG)));
  const snap = (degrees) => Math.round(degrees / stepDeg) * stepDeg;
  return getRegionAround({ lat: snap(lat), lon: snap(lon) }, 2 * stepDeg);
}
