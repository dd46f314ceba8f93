import { noteRepository, rallyRepository } from '../database';
import { selectNoteDraft } from './noteDraftSlice';

/** Candidates are listed first, so that a file created meanwhile is never taken for unused. */
async function deleteUnreferenced(listCandidates, listReferenced, deleteCandidate) {
  const candidates = await listCandidates();
  const referenced = new Set(await listReferenced());
  await Promise.allSettled(candidates.filter((name) => !referenced.has(name)).map(deleteCandidate));
}

/**
 * Deletes photos that no note or draft refers to, and exports of deleted rallies. It also runs at
 * launch, which retries any file that failed to delete.
 */
export function deleteUnusedFiles() {
  return (_, getState, { database, photoStore, exportStore }) =>
    Promise.allSettled([
      deleteUnreferenced(
        photoStore.listFileNames,
        async () => [
          selectNoteDraft(getState()).note?.photoUri,
          ...(await database.read(noteRepository.readPhotoFileNames)),
        ],
        photoStore.deletePhoto,
      ),
      deleteUnreferenced(
        exportStore.listRallyIds,
        () => database.read(rallyRepository.readRallyIds),
        exportStore.deleteExports,
      ),
    ]);
}
