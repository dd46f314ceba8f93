const MAX_POINT_COUNT = 96;
const INITIAL_SPACING_M = 25;

/** A bounded sample of the route, as `[lat, lon, segmentIndex]`, so that History needs no track. */
export function createThumbnail() {
  return { points: [], spacingM: INITIAL_SPACING_M, lastSampleM: 0 };
}

function roundCoordinate(degrees) {
  return Math.round(degrees * 1e5) / 1e5;
}

export function extendThumbnail(thumbnail, { lat, lon, segmentIndex }, measuredM) {
  const isSameSegment = thumbnail.points.at(-1)?.[2] === segmentIndex;
  if (isSameSegment && measuredM - thumbnail.lastSampleM < thumbnail.spacingM) return thumbnail;

  const points = [...thumbnail.points, [roundCoordinate(lat), roundCoordinate(lon), segmentIndex]];
  if (points.length <= MAX_POINT_COUNT) return { ...thumbnail, points, lastSampleM: measuredM };
  return {
    points: points.filter((_, index) => index % 2 === 0),
    spacingM: thumbnail.spacingM * 2,
    lastSampleM: measuredM,
  };
}
