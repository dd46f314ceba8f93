import { openNodeConnection } from '../../scripts/support/nodeSqlite';
import { createPlaceSearch, GAZETTEER_FILE_NAME, normalizePlaceName } from '../../src/places';
import { getRegionAround } from '../../src/route';

const CAR_POSITION = { lat: 43.88, lon: 7.45 };

const connection = openNodeConnection(`assets/gazetteer/${GAZETTEER_FILE_NAME}`, {
  readOnly: true,
});
const dependencies = { openGazetteer: async () => connection, isOffline: () => false };
const { searchPlaces, listPlacesInRegion } = createPlaceSearch(dependencies);

afterAll(() => connection.closeAsync());

it.each([
  ['sospel', 'Sospel'],
  ['luceram', 'Lucéram'],
  ['LUCÉRAM ', 'Lucéram'],
  ['st martin vesubie', 'Saint-Martin-Vésubie'],
  ['sopsel', 'Sospel'],
])('finds %j near the car as %s', async (query, expectedName) => {
  const { places } = await searchPlaces(query, CAR_POSITION);

  expect(places[0].name).toBe(expectedName);
});

it('finds a city by its local name without a position', async () => {
  const { places } = await searchPlaces('munchen');

  expect(places[0]).toMatchObject({ name: 'Munich', distanceM: null });
});

it('gives the region, the country and the distance of a result', async () => {
  const { places } = await searchPlaces('luceram', CAR_POSITION);

  expect(places[0]).toMatchObject({
    region: { name: 'Alpes-Maritimes', countryNames: { en: 'France', es: 'Francia' } },
    distanceM: expect.closeTo(7250, -3),
  });
});

it('returns at most five places', async () => {
  expect((await searchPlaces('san', CAR_POSITION)).places).toHaveLength(5);
});

it.each([
  ['%', 'tooShort'],
  ["'", 'tooShort'],
  ['🚗', 'tooShort'],
  ['so', 'tooShort'],
  ['x'.repeat(500), 'complete'],
])('finds nothing, without an error, for %j', async (query, status) => {
  expect(await searchPlaces(query, CAR_POSITION)).toEqual({ status, places: [] });
});

it('is unavailable while offline', async () => {
  const offlineSearch = createPlaceSearch({ ...dependencies, isOffline: () => true });

  expect(await offlineSearch.searchPlaces('sospel')).toEqual({ status: 'unavailable', places: [] });
});

it('is unavailable until the gazetteer opens', async () => {
  const openGazetteer = jest.fn(dependencies.openGazetteer).mockRejectedValueOnce(new Error('I/O'));
  const search = createPlaceSearch({ ...dependencies, openGazetteer });

  expect((await search.searchPlaces('sospel')).status).toBe('unavailable');
  expect((await search.searchPlaces('sospel')).status).toBe('complete');
});

it('lists a village for the map although larger towns share the region', async () => {
  const places = await listPlacesInRegion(getRegionAround(CAR_POSITION, 1));

  expect(places.map(({ name }) => name)).toEqual(expect.arrayContaining(['Nice', 'Sospel']));
});

it.each([
  ['Großenhain', 'grossenhain'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Ste-Agnès', 'saint agnes'],
  ['L’Escarène', 'l escarene'],
])('normalizes %s to %j', (name, expectedKey) => {
  expect(normalizePlaceName(name)).toBe(expectedKey);
});
