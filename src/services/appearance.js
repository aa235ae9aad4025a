import { Appearance } from 'react-native';

export const appearance = {
  /** Applies 'light', 'dark' or 'system' to native views, such as pickers and the share sheet. */
  setColorScheme: (colorScheme) =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
