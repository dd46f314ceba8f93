import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const PHOTO_DIRECTORY = 'photos';
const EXPORT_DIRECTORY = 'exports';

// The document directory can move on an app update, so paths are resolved on each use.
function getDirectory(...segments) {
  return new Directory(Paths.document, ...segments);
}

function createDirectory(...segments) {
  const directory = getDirectory(...segments);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function listNames(directory) {
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function getPhotoFile(fileName) {
  return new File(getDirectory(PHOTO_DIRECTORY), fileName);
}

/** @type {import('../services').PhotoStore} */
export const photoStore = {
  async copyPhoto(sourceUri) {
    const source = new File(sourceUri);
    const fileName = `${randomUUID()}${source.extension || '.jpg'}`;
    await source.copy(new File(createDirectory(PHOTO_DIRECTORY), fileName));
    // The picker's copy in the cache would otherwise outlive the note.
    if (source.uri.startsWith(Paths.cache.uri)) deleteIfExists(source);
    return fileName;
  },
  getUri: (fileName) => getPhotoFile(fileName).uri,
  listFileNames: async () => listNames(getDirectory(PHOTO_DIRECTORY)),
  deletePhoto: async (fileName) => deleteIfExists(getPhotoFile(fileName)),
};

/** @type {import('../services').ExportStore} */
export const exportStore = {
  createFile(rallyId, fileName) {
    const file = new File(createDirectory(EXPORT_DIRECTORY, rallyId), fileName);
    file.create({ overwrite: true });
    return {
      append: (text) => file.write(text, { append: true }),
      // The file stays, because the receiving app may read it after the sheet has closed.
      share: (mimeType) => shareAsync(file.uri, { mimeType }),
    };
  },
  listRallyIds: async () => listNames(getDirectory(EXPORT_DIRECTORY)),
  deleteExports: async (rallyId) => deleteIfExists(getDirectory(EXPORT_DIRECTORY, rallyId)),
};
