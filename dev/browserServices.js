// Stand-ins for the device adapters that do not work in a browser.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as DocumentPicker from 'expo-document-picker';
import { clipboard } from '../src/services/clipboard';
import { network } from '../src/services/network';
import { sockets } from '../src/services/sockets';
import { createFakePushService } from './fakePushService';

const TOKENS_KEY = 'mezanino.tokens';

// Browser tests run one server per worker, and set MEZANINO_API_URL before the page loads.
const apiUrl =
  window.MEZANINO_API_URL ??
  `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

const tokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  save: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};

const files = {
  async pickDocument({ mimeTypes }) {
    const result = await DocumentPicker.getDocumentAsync({ type: mimeTypes, base64: false });
    if (result.canceled) return null;
    const { name, uri, file } = result.assets[0];
    return { name, uri, sizeBytes: file.size, formPart: file };
  },
  /** A browser download stands in for the share sheet. */
  async shareFile({ bytes, fileName, mimeType }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
  },
  clearCache() {},
};

const photos = {
  pickPhoto: () => files.pickDocument({ mimeTypes: ['image/jpeg', 'image/png'] }),
};

const links = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert("On a phone, this opens the app's settings."),
};

export const services = {
  apiUrl,
  httpAdapter: 'xhr',
  cacheStorage: AsyncStorage,
  appearance: { setColorScheme() {} },
  clipboard,
  files,
  haptics: { notifySuccess() {} },
  links,
  network,
  photos,
  push: createFakePushService({ apiUrl, initialPermission: 'granted' }),
  sockets,
  tokenStorage,
};
