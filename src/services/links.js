import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';

export const links = {
  /** Opens a web address in the in-app browser, and any other scheme in the app that handles it. */
  openUrl: (url) =>
    /^https?:/.test(url) ? WebBrowser.openBrowserAsync(url) : Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
