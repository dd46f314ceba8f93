import { insertRows } from '../../src/database/insertRows';
import { normalizePlaceName } from '../../src/places';

// Clustering on position keeps the places near the car on a few neighbouring pages.
const SCHEMA = `
  CREATE TABLE regions (id INTEGER PRIMARY KEY, name TEXT, countryNames TEXT NOT NULL);
  CREATE TABLE places (
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    id INTEGER NOT NULL,
    searchKey TEXT NOT NULL,
    name TEXT NOT NULL,
    isAlternate INTEGER NOT NULL,
    population INTEGER NOT NULL,
    regionId INTEGER NOT NULL,
    PRIMARY KEY (lat, lon, id, searchKey)
  ) WITHOUT ROWID;
`;
const LANGUAGES = ['en', 'es'];
const countryNamers = LANGUAGES.map((language) => [
  language,
  new Intl.DisplayNames(language, { type: 'region' }),
]);

function toRegionRow({ regionName, countryCode }, id) {
  const countryNames = countryNamers.map(([language, namer]) => [language, namer.of(countryCode)]);
  return { id, name: regionName, countryNames: JSON.stringify(Object.fromEntries(countryNames)) };
}

/** One row per distinct search key. Every row shows the place's main name. */
function toPlaceRows({ id, name, alternateNames = [], lat, lon, population }, regionId) {
  const searchKeys = new Set([name, ...alternateNames].map(normalizePlaceName));
  return [...searchKeys].map((searchKey, index) => {
    return { lat, lon, id, searchKey, name, isAlternate: Math.sign(index), population, regionId };
  });
}

/** Writes `places` into the empty database behind `connection`. */
export async function writeGazetteer(connection, places) {
  const regions = new Map();
  const placeRows = places.flatMap((place) => {
    const regionKey = `${place.countryCode}:${place.regionName}`;
    if (!regions.has(regionKey)) regions.set(regionKey, toRegionRow(place, regions.size));
    return toPlaceRows(place, regions.get(regionKey).id);
  });
  placeRows.sort((a, b) => a.lat - b.lat);

  await connection.withTransactionAsync(async () => {
    await connection.execAsync(SCHEMA);
    await insertRows(connection, 'regions', [...regions.values()]);
    await insertRows(connection, 'places', placeRows);
    await connection.execAsync('CREATE INDEX places_by_search_key ON places (searchKey)');
  });
  await connection.execAsync('VACUUM');
}
