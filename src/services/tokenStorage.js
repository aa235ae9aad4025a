import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'mezanino.tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  async load() {
    // Android rejects the read once the Keystore key is lost. The user then signs in again.
    const value = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS).catch(() => null);
    return JSON.parse(value);
  },
  save: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
