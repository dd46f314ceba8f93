const PREFIX_MATCH_COUNT = 50;
const NEARBY_NAME_COUNT = 300;
const NEARBY_SPAN_DEG = 0.6;
const REGION_PLACE_COUNT = 40;

const PLACE_COLUMNS = 'id, searchKey, name, lat, lon, population, regionId';
const SQUARED_DISTANCE = '(lat - $lat) * (lat - $lat) + (lon - $lon) * (lon - $lon) * $lonWeight';

function getDistanceParameters({ lat, lon }) {
  return { $lat: lat, $lon: lon, $lonWeight: Math.cos((lat * Math.PI) / 180) ** 2 };
}

export function readPrefixMatches(connection, searchKey, position) {
  return connection.getAllAsync(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE searchKey >= $key AND searchKey < $keyEnd
     ORDER BY searchKey <> $key, ${position ? SQUARED_DISTANCE : 'population DESC'}
     LIMIT ${PREFIX_MATCH_COUNT}`,
    {
      $key: searchKey,
      $keyEnd: `${searchKey}\uffff`,
      ...(position && getDistanceParameters(position)),
    },
  );
}

export function readNearbyNames(connection, position) {
  return connection.getAllAsync(
    `SELECT ${PLACE_COLUMNS} FROM places
     WHERE lat BETWEEN $lat - ${NEARBY_SPAN_DEG} AND $lat + ${NEARBY_SPAN_DEG}
       AND abs(lon - $lon) < ${2 * NEARBY_SPAN_DEG} AND NOT isAlternate
     ORDER BY ${SQUARED_DISTANCE} LIMIT ${NEARBY_NAME_COUNT}`,
    getDistanceParameters(position),
  );
}

/** Returns the region's `name` and its `countryNames` by language. */
export async function readRegion(connection, regionId) {
  const { name, countryNames } = await connection.getFirstAsync(
    'SELECT name, countryNames FROM regions WHERE id = ?',
    [regionId],
  );
  return { name, countryNames: JSON.parse(countryNames) };
}

/** Returns the largest places within a map region, largest first. */
export function readLargestPlaces(connection, { lat, lon, latDelta, lonDelta }) {
  return connection.getAllAsync(
    `SELECT id, name, lat, lon FROM places
     WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ? AND NOT isAlternate
     ORDER BY population DESC LIMIT ${REGION_PLACE_COUNT}`,
    [lat - latDelta / 2, lat + latDelta / 2, lon - lonDelta / 2, lon + lonDelta / 2],
  );
}
