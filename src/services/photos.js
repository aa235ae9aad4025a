import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  // Android converts HEIC to JPEG only with a quality below 1, and iOS only in 'compatible' mode.
  quality: 0.6,
  preferredAssetRepresentationMode: 'compatible',
};

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw Object.assign(new Error('The camera permission is not granted'), {
      code: 'camera_permission_denied',
    });
  }
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

export const photos = {
  /**
   * Returns a JPEG (a PNG from the library stays a PNG), or null if the user cancels. Rejects with
   * the code 'camera_permission_denied'; the system's library picker needs no permission.
   * @param {{ source: 'camera' | 'library' }} options
   * @returns {Promise<import('./files').PickedFile | null>}
   */
  async pickPhoto({ source }) {
    const result = await (source === 'camera'
      ? launchCamera()
      : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    if (result.canceled) return null;
    // On Android, the asset's fileName, fileSize and mimeType describe the file before conversion.
    const { uri } = result.assets[0];
    const { name, size, type } = new File(uri);
    return { name, uri, sizeBytes: size, formPart: { uri, name, type } };
  },
};
