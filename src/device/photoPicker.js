import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.7,
  // Without this, iOS returns HEIC from the library.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toOutcome(result) {
  const uri = result?.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'cancelled' };
}

/** @type {import('../services').PhotoPicker} */
export const photoPicker = {
  async pickPhoto(source) {
    if (source === 'library') {
      return toOutcome(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    }
    // The iOS camera rejects without permission instead of asking for it.
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return toOutcome(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result?.code) throw new Error(`Image picker failed with ${result.code}: ${result.message}`);
    return toOutcome(result);
  },
};
