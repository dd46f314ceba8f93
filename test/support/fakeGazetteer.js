import { writeGazetteer } from '../../scripts/gazetteer/writeGazetteer';
import { openNodeConnection } from '../../scripts/support/nodeSqlite';

const REGION = { countryCode: 'FR', regionName: 'Alpes-Maritimes' };
const PLACES = [
  { id: 1, name: 'Sospel', lat: 43.8779, lon: 7.4479, population: 3034, ...REGION },
  { id: 2, name: 'Lucéram', lat: 43.8829, lon: 7.3599, population: 1200, ...REGION },
];

/** Opens a gazetteer of two places, so that screen tests run the real `searchPlaces`. */
export async function openFakeGazetteer() {
  const connection = openNodeConnection();
  await writeGazetteer(connection, PLACES);
  return connection;
}
