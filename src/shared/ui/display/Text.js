import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useTheme } from '../../theme';
import { useMaxFontScale } from '../../theme/fontScale';

const SECONDARY_VARIANTS = ['secondary', 'caption'];

/** `color` is a key of `theme.colors`, or a value from the theme such as a tone's `text`. */
export function Text({ variant = 'body', color, align, isTabular, style, ...props }) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        { color: colors[color] ?? color ?? defaultColor },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
