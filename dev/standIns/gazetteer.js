import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

/**
 * Loads the gazetteer into memory. A browser runs all SQLite on one worker, and copying the file
 * into its storage, as a phone does, would stall the route and the writes for seconds.
 */
export async function openGazetteerInMemory() {
  const response = await fetch(
    Asset.fromModule(require('../../assets/gazetteer/places-v1.db')).uri,
  );
  return deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
}
