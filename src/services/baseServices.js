import AsyncStorage from '@react-native-async-storage/async-storage';
import { appearance } from './appearance';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { network } from './network';
import { photos } from './photos';
import { sockets } from './sockets';
import { tokenStorage } from './tokenStorage';

/** Every device adapter except push: Expo Go does not support expo-notifications. */
export const baseServices = {
  // Only axios's XHR adapter uploads a { uri, name, type } form part and reports progress.
  httpAdapter: 'xhr',
  cacheStorage: AsyncStorage,
  appearance,
  clipboard,
  files,
  haptics,
  links,
  network,
  photos,
  sockets,
  tokenStorage,
};
