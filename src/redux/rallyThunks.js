import { rallyRepository } from '../database';
import { EXPORT_FORMATS, getExportFileName } from '../export';
import { deleteUnusedFiles } from './fileThunks';
import { invalidateTags, writeAndInvalidate } from './queries';

export function renameRally(rallyId, name) {
  return writeAndInvalidate('Rallies', (connection) =>
    rallyRepository.renameRally(connection, rallyId, name),
  );
}

export function deleteRallies(rallyIds) {
  return async (dispatch, _, { database, recorder }) => {
    if (rallyIds.includes(recorder.getState()?.rally.id)) await recorder.stopRally();
    await recorder.pendingWrites.flush();
    await database.write(async (connection) => {
      for (const rallyId of rallyIds) await rallyRepository.deleteRally(connection, rallyId);
    });
    rallyIds.forEach(recorder.discardRally);
    dispatch(invalidateTags(['Rallies', 'Tests']));
    await dispatch(deleteUnusedFiles());
  };
}

export function deleteAllRallies() {
  return async (dispatch, _, { database, recorder }) => {
    const storedIds = await database.read(rallyRepository.readRallyIds);
    // The current rally is missing from the database if none of its writes has succeeded.
    const currentId = recorder.getState()?.rally.id;
    await dispatch(deleteRallies(currentId ? [...new Set([...storedIds, currentId])] : storedIds));
  };
}

/** Writes the rally to a file and opens the share sheet. `extension` is `gpx` or `json`. */
export function exportRally(rally, extension) {
  return async (_, __, { database, recorder, exportStore, i18n }) => {
    await recorder.pendingWrites.flush();
    if (recorder.pendingWrites.hasEntries(rally.id)) {
      throw new Error(`Rally ${rally.id} has unwritten data, so its export would be incomplete`);
    }
    const { generate, mimeType } = EXPORT_FORMATS[extension];
    const file = exportStore.createFile(rally.id, getExportFileName(rally, extension));
    await generate(database, rally.id, file.append, (type) => i18n.t(`pinTypes.${type}`));
    await file.share(mimeType);
  };
}
