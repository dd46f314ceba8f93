import { mkdirSync, rmSync } from 'node:fs';

import { openNodeConnection } from './support/nodeSqlite';
import { GAZETTEER_FILE_NAME } from '../src/places';
import { readGeoNames } from './gazetteer/readGeoNames';
import { writeGazetteer } from './gazetteer/writeGazetteer';

const OUTPUT_DIRECTORY = 'assets/gazetteer';

async function buildGazetteer() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const connection = openNodeConnection(`${OUTPUT_DIRECTORY}/${GAZETTEER_FILE_NAME}`);
  const places = readGeoNames();
  await writeGazetteer(connection, places);
  await connection.closeAsync();
  console.log(`Built ${OUTPUT_DIRECTORY}/${GAZETTEER_FILE_NAME} with ${places.length} places`);
}

buildGazetteer();
