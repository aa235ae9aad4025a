import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useServices } from '../config/services';
import { usePreferences } from '../state/preferences';
import { darkPalette, lightPalette } from './palettes';
import { textVariants } from './typography';

function buildTheme(paperTheme, palette) {
  const { colors } = palette;
  return {
    ...paperTheme,
    ...palette,
    fonts: { ...configureFonts({ config: { fontFamily: 'Inter-Regular' } }), ...textVariants },
    colors: {
      ...paperTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
    },
  };
}

const lightTheme = buildTheme(MD3LightTheme, lightPalette);
const darkTheme = buildTheme(MD3DarkTheme, darkPalette);

export function AppearanceProvider({ children }) {
  const { appearance } = useServices();
  const systemColorScheme = useColorScheme();
  const { colorScheme } = usePreferences();
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';

  useEffect(() => {
    appearance.setColorScheme(colorScheme);
  }, [appearance, colorScheme]);

  return <PaperProvider theme={isDark ? darkTheme : lightTheme}>{children}</PaperProvider>;
}
