const PHOTO_CACHE_NAME = 'kilomark-photos';

/** Keeps photos in the browser's Cache Storage, so that they survive a reload. */
export async function createBrowserPhotoStore() {
  const cache = await caches.open(PHOTO_CACHE_NAME);
  const objectUrls = new Map();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request)).blob();
    objectUrls.set(request.url.split('/').at(-1), URL.createObjectURL(blob));
  }

  return {
    async copyPhoto(sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      const fileName = `${crypto.randomUUID()}.${blob.type.split('/').at(-1)}`;
      await cache.put(`/${fileName}`, new Response(blob));
      objectUrls.set(fileName, URL.createObjectURL(blob));
      return fileName;
    },
    getUri: (fileName) => objectUrls.get(fileName),
    listFileNames: async () => [...objectUrls.keys()],
    async deletePhoto(fileName) {
      await cache.delete(`/${fileName}`);
      objectUrls.delete(fileName);
    },
  };
}

/** Sharing downloads the file, so nothing stays behind to be deleted. */
export const browserExportStore = {
  createFile(_rallyId, fileName) {
    const chunks = [];
    return {
      append: (text) => chunks.push(text),
      async share(mimeType) {
        const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
      },
    };
  },
  listRallyIds: async () => [],
  deleteExports: async () => {},
};
