import { memoizeAsync } from '../memoizeAsync';
import { readLargestPlaces, readNearbyNames, readPrefixMatches, readRegion } from './gazetteer';
import { normalizePlaceName } from './normalizePlaceName';
import { rankPlaces } from './ranking';

const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 64;
const MAX_RESULT_COUNT = 5;

/**
 * @typedef {object} SearchOutcome
 * @property {'tooShort' | 'unavailable' | 'complete'} status
 * @property {{ id, name, lat, lon, distanceM, region: { name, countryNames } }[]} places
 */

/** The gazetteer opens on first use, so nothing else ever waits for it. */
export function createPlaceSearch({ openGazetteer, isOffline }) {
  const getConnection = memoizeAsync(openGazetteer);

  async function findPlaces(searchKey, position) {
    const connection = await getConnection();
    const candidates = [
      ...(await readPrefixMatches(connection, searchKey, position)),
      ...(position ? await readNearbyNames(connection, position) : []),
    ];
    const matches = rankPlaces(candidates, searchKey, position).slice(0, MAX_RESULT_COUNT);
    return Promise.all(
      matches.map(async ({ id, name, lat, lon, distanceM, regionId }) => {
        return { id, name, lat, lon, distanceM, region: await readRegion(connection, regionId) };
      }),
    );
  }

  /**
   * Typing errors are matched only near `position`.
   *
   * @returns {Promise<SearchOutcome>}
   */
  async function searchPlaces(query, position = null) {
    if (isOffline()) return { status: 'unavailable', places: [] };
    const searchKey = normalizePlaceName(query).slice(0, MAX_QUERY_LENGTH);
    if (searchKey.length < MIN_QUERY_LENGTH) return { status: 'tooShort', places: [] };
    try {
      return { status: 'complete', places: await findPlaces(searchKey, position) };
    } catch {
      return { status: 'unavailable', places: [] };
    }
  }

  async function listPlacesInRegion(region) {
    return readLargestPlaces(await getConnection(), region);
  }

  return { searchPlaces, listPlacesInRegion };
}
