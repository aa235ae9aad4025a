import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

export { useTheme };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;

/** Returns a hook that gives the StyleSheet of `buildStyles(theme)`, built once per theme. */
export function createStyleHook(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
