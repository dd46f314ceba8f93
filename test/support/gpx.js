import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** Reads GPX with an independent parser, and returns its waypoints and its track segments. */
export function parseGpx(text) {
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
  const { features } = gpx(document);
  const track = features.find(({ properties }) => properties._gpxType === 'trk');
  const { type, coordinates = [] } = track?.geometry ?? {};
  return {
    document,
    track,
    segments: type === 'LineString' ? [coordinates] : coordinates,
    waypoints: features.filter(({ geometry }) => geometry.type === 'Point'),
  };
}
