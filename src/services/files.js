import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The pickers copy each selected file into a cache directory of their own.
const CACHE_DIRECTORY_NAMES = [DOWNLOAD_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker'];

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {string} uri
 * @property {number} sizeBytes 0 for an empty or unreadable file.
 * @property {object} formPart The value to append to a FormData.
 */

export const files = {
  /** @returns {Promise<PickedFile | null>} null if the user cancels. */
  async pickDocument({ mimeTypes }) {
    const result = await DocumentPicker.getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (result.canceled) return null;
    const { name, uri, mimeType } = result.assets[0];
    return {
      name,
      uri,
      sizeBytes: new File(uri).size ?? 0,
      // Android refuses to send a form part that has no type.
      formPart: { uri, name, type: mimeType ?? 'application/octet-stream' },
    };
  },

  /** Writes `bytes` to the cache as `fileName`, and opens the share sheet. */
  async shareFile({ bytes, fileName, mimeType }) {
    const safeFileName = fileName.replace(/[/\\:*?"<>|#%[\]]/g, '_');
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, safeFileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
