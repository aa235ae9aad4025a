import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';
import { useMaxCellFontScale } from '../../theme/fontScale';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

/** A pastel tile. Put tiles in a `<Row align="stretch">`; they share its width. */
export function ActionTile({ icon, tone, title, subtitle, disabled, onPress }) {
  const { fill, text } = useTheme().tones[disabled ? 'neutral' : tone];
  const maxFontScale = useMaxCellFontScale();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={24} color={text} />
      <Text
        variant="bodyStrong"
        color={text}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="caption" color={text} maxFontSizeMultiplier={maxFontScale}>
        {subtitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 96,
    gap: 2,
    padding: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
  },
  title: { marginTop: 6 },
});
