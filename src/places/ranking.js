import Fuse from 'fuse.js';

import { getDistanceM } from '../tripmeter';

const MAX_EDIT_COUNT = 3;
const MAX_EDIT_RATIO = 0.4;
const NEARBY_M = 50_000;

function compareMatches(a, b) {
  return (
    a.editCount - b.editCount ||
    b.isNearby - a.isNearby ||
    b.isExact - a.isExact ||
    a.distanceM - b.distanceM ||
    b.population - a.population
  );
}

/** Returns the `candidates` that match `searchKey`, best first, each place once. */
export function rankPlaces(candidates, searchKey, position) {
  const fuse = new Fuse(
    candidates.map((candidate) => candidate.searchKey),
    {
      includeScore: true,
      ignoreLocation: true,
      ignoreFieldNorm: true,
      shouldSort: false,
      threshold: Math.min(MAX_EDIT_RATIO, MAX_EDIT_COUNT / searchKey.length),
    },
  );
  const matches = fuse.search(searchKey).map(({ refIndex, score }) => {
    const place = candidates[refIndex];
    const distanceM = position ? getDistanceM(position, place) : null;
    return {
      ...place,
      distanceM,
      editCount: Math.round(score * searchKey.length),
      isNearby: distanceM !== null && distanceM <= NEARBY_M,
      isExact: place.searchKey === searchKey,
    };
  });
  return matches
    .sort(compareMatches)
    .filter(({ id }, index, sorted) => sorted.findIndex((match) => match.id === id) === index);
}
