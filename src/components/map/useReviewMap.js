import { useMemo } from 'react';

import { useRallyPins, useRallyRoute } from '../../hooks';
import { getRouteRegion } from './RouteMap';

/** The route and pins of an ended rally, with the `region` that shows them all. */
export function useReviewMap(rallyId) {
  const { chunks, status } = useRallyRoute(rallyId);
  const pins = useRallyPins(rallyId);
  const region = useMemo(() => getRouteRegion(chunks, pins), [chunks, pins]);
  return { chunks, pins, region, status };
}
