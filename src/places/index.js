export { normalizePlaceName } from './normalizePlaceName';
export { createPlaceSearch } from './placeSearch';

/** expo-sqlite never overwrites its copy of an asset database, so new data needs a new name. */
export const GAZETTEER_FILE_NAME = 'places-v1.db';
