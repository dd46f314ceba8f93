import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { GAZETTEER_FILE_NAME } from '../places';

export function openUserDatabase() {
  return openDatabaseAsync('kilomark.db');
}

/** Imports the asset directly, because `SQLiteProvider` would block rendering while it copies. */
export async function openGazetteer() {
  const assetId = require('../../assets/gazetteer/places-v1.db');
  await importDatabaseFromAssetAsync(GAZETTEER_FILE_NAME, { assetId });
  return openDatabaseAsync(GAZETTEER_FILE_NAME);
}
