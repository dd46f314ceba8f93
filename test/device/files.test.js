import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { exportStore, photoStore } from '../../src/device/files';
import { photoPicker } from '../../src/device/photoPicker';
import { directoryUris, fileContents } from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystemMock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated-id' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

beforeEach(() => {
  fileContents.clear();
  directoryUris.clear();
});

describe('photoStore', () => {
  it('moves a picked photo from the cache to the documents, with its extension', async () => {
    fileContents.set('file:///cache/picked.heic', 'pixels');

    const fileName = await photoStore.copyPhoto('file:///cache/picked.heic');

    expect(fileName).toBe('generated-id.heic');
    expect([...fileContents]).toEqual([[photoStore.getUri(fileName), 'pixels']]);
  });

  it('never deletes a source outside the cache', async () => {
    fileContents.set('file:///gallery/original.jpg', 'pixels');

    await photoStore.copyPhoto('file:///gallery/original.jpg');

    expect(fileContents.has('file:///gallery/original.jpg')).toBe(true);
  });

  it('lists nothing before the first photo', async () => {
    expect(await photoStore.listFileNames()).toEqual([]);
  });

  it('accepts the deletion of a missing photo', async () => {
    await expect(photoStore.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('exportStore', () => {
  const EXPORT_URI = 'file:///documents/exports/rally/a.gpx';

  it('replaces an earlier export with the appended chunks', () => {
    exportStore.createFile('rally', 'a.gpx').append('earlier');

    const file = exportStore.createFile('rally', 'a.gpx');
    file.append('<gpx>');
    file.append('</gpx>');

    expect(fileContents.get(EXPORT_URI)).toBe('<gpx></gpx>');
  });

  it('shares the file with its MIME type', async () => {
    await exportStore.createFile('rally', 'a.gpx').share('application/gpx+xml');

    expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, { mimeType: 'application/gpx+xml' });
  });

  it('deletes the exports of one rally', async () => {
    exportStore.createFile('rally', 'a.gpx');
    exportStore.createFile('other', 'b.gpx');

    await exportStore.deleteExports('rally');

    expect(await exportStore.listRallyIds()).toEqual(['other']);
  });
});

describe('photoPicker', () => {
  it('does not open the camera when its permission is refused', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it.each([
    [{ canceled: true, assets: null }, { status: 'cancelled' }],
    [{ assets: [{ uri: 'file:///a.jpg' }] }, { status: 'picked', uri: 'file:///a.jpg' }],
  ])('reads the library result %j', async (result, expectedOutcome) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

    expect(await photoPicker.pickPhoto('library')).toEqual(expectedOutcome);
  });

  it('rejects a pending result that is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed' });

    await expect(photoPicker.getPendingPhoto()).rejects.toThrow('ERR_READ');
  });
});
