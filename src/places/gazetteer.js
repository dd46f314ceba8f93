const PREFIX_MATCH_COUNT = 50;
const NEARBY_NAME_COUNT = 300;
const NEARBY_SPAN_DEG = 0.6;
const LABEL_GRID_SIZE = 16;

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

/** Returns the largest place in each cell of a grid over a map region, largest first. */
export function readLargestPlaces(connection, { lat, lon, latDelta, lonDelta }) {
  return connection.getAllAsync(
    `SELECT id, name, lat, lon, MAX(population) AS maxPopulation FROM places
     WHERE lat BETWEEN $south AND $south + $height AND lon BETWEEN $west AND $west + $width
       AND NOT isAlternate
     GROUP BY CAST((lat - $south) / $height * ${LABEL_GRID_SIZE} AS INTEGER),
       CAST((lon - $west) / $width * ${LABEL_GRID_SIZE} AS INTEGER)
     ORDER BY maxPopulation DESC`,
    { $south: lat - latDelta / 2, $west: lon - lonDelta / 2, $height: latDelta, $width: lonDelta },
  );
}
