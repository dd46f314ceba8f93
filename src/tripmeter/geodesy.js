import { Geodesic } from 'geographiclib-geodesic';

/** Returns the WGS84 geodesic distance between two `{ lat, lon }` positions. */
export function getDistanceM(from, to) {
  return Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.DISTANCE).s12;
}
