import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Appearance, AppState, Linking } from 'react-native';
import { appearance } from '../../src/services/appearance';
import { clipboard } from '../../src/services/clipboard';
import { haptics } from '../../src/services/haptics';
import { links } from '../../src/services/links';
import { network } from '../../src/services/network';
import { tokenStorage } from '../../src/services/tokenStorage';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-network');
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');

describe('tokenStorage', () => {
  it('reads back the tokens that it saved', async () => {
    const tokens = { accessToken: 'access', refreshToken: 'refresh' };
    await tokenStorage.save(tokens);
    SecureStore.getItemAsync.mockResolvedValue(SecureStore.setItemAsync.mock.lastCall[1]);

    expect(await tokenStorage.load()).toEqual(tokens);
  });

  it('has no tokens when the stored value cannot be decrypted', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    expect(await tokenStorage.load()).toBeNull();
  });
});

describe('network', () => {
  it.each([
    [{ isConnected: false }, false],
    [{ isConnected: true, isInternetReachable: false }, true],
  ])('reports %j as isOnline=%s', async (state, expectedIsOnline) => {
    Network.getNetworkStateAsync.mockResolvedValue(state);

    expect(await new Promise(network.subscribe)).toBe(expectedIsOnline);
  });

  it('reads the state again on return to the foreground', async () => {
    const listener = jest.fn();
    Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    network.subscribe(listener);
    Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });

    await AppState.addEventListener.mock.lastCall[1]('active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('links', () => {
  it('opens a web address in the in-app browser', async () => {
    await links.openUrl('https://example.com/help');

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://example.com/help');
  });

  it('passes a phone number to the system', async () => {
    await links.openUrl('tel:1130000100');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:1130000100');
  });
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance applies the colour scheme %s as %s', (colorScheme, expectedNativeScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedNativeScheme);
});

it('haptics plays the success pattern', () => {
  haptics.notifySuccess();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

it('clipboard copies text', async () => {
  await clipboard.copyText('123');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('123');
});
