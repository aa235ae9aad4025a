import AsyncStorage from '@react-native-async-storage/async-storage';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { network } from './network';
import { tokenStorage } from './tokenStorage';

export const deviceServices = {
  // Only axios's XHR adapter uploads a { uri, name, type } form part and reports progress.
  httpAdapter: 'xhr',
  cacheStorage: AsyncStorage,
  clipboard,
  files,
  haptics,
  links,
  network,
  tokenStorage,
};
