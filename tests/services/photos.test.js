import * as ImagePicker from 'expo-image-picker';
import { photos } from '../../src/services/photos';

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ name: 'converted.jpeg', size: 1200, type: 'image/jpeg' })),
}));

const uri = 'file:///cache/ImagePicker/converted.jpeg';
const HEIC_RESULT = {
  canceled: false,
  assets: [{ uri, fileName: 'IMG_1.HEIC', fileSize: 9000, mimeType: 'image/heic' }],
};

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(HEIC_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(HEIC_RESULT);
});

it.each(['camera', 'library'])('describes the converted file from the %s', async (source) => {
  expect(await photos.pickPhoto({ source })).toEqual({
    name: 'converted.jpeg',
    uri,
    sizeBytes: 1200,
    formPart: { uri, name: 'converted.jpeg', type: 'image/jpeg' },
  });
});

it('passes the options that make both platforms convert HEIC', async () => {
  await photos.pickPhoto({ source: 'library' });

  const [options] = ImagePicker.launchImageLibraryAsync.mock.lastCall;
  expect(options.quality).toBeLessThan(1);
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
});

it('returns null when the user cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto({ source: 'camera' })).toBeNull();
});

it('rejects with a code when the camera permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(photos.pickPhoto({ source: 'camera' })).rejects.toMatchObject({
    code: 'camera_permission_denied',
  });
});
