import { useMemo, useState } from 'react';

import { getRegionAround } from '../../route';

const FOLLOW_SPAN_DEG = 0.014;
// One constant object, because the native map reports a pan continuously.
const FREE_VIEW = { isFollowing: false, region: null };
const OVERVIEW_REGION = { lat: 45, lon: 5, latDelta: 40, lonDelta: 40 };

/** The live map follows `position` until the user pans it or asks for a region. */
export function useLiveCamera(position) {
  const [view, setView] = useState({ isFollowing: true, region: null });
  // Following zooms in once, at this position, and then keeps whichever zoom the user chooses.
  const [zoomPosition, setZoomPosition] = useState(position);
  if (position && !zoomPosition) setZoomPosition(position);

  const zoomRegion = useMemo(
    () => zoomPosition && getRegionAround(zoomPosition, FOLLOW_SPAN_DEG),
    [zoomPosition],
  );
  const followTarget = position === zoomPosition ? zoomRegion : position;

  return {
    initialRegion: zoomRegion ?? OVERVIEW_REGION,
    target: view.isFollowing ? followTarget : view.region,
    isFollowing: view.isFollowing,
    followPosition() {
      setZoomPosition(position);
      setView({ isFollowing: true, region: null });
    },
    stopFollowing: () => setView(FREE_VIEW),
    showRegion: (region) => region && setView({ isFollowing: false, region }),
  };
}
