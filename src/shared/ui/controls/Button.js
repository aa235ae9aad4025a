import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const COLOR_NAMES = {
  primary: { fill: 'primary', text: 'onPrimary' },
  tonal: { fill: 'primaryContainer', text: 'primary' },
  plain: { text: 'primary' },
  danger: { fill: 'danger', text: 'onDanger' },
  plainDanger: { text: 'error' },
  header: { fill: 'headerButton', text: 'onHeaderButton' },
};

/**
 * `isFlexible` makes buttons share the width of a wrapping Row. The label wraps, never clips, and
 * with large text it takes the width of the icon too.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  isLoading = false,
  disabled = false,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, text } = COLOR_NAMES[variant];
  const backgroundColor = fill && colors[disabled ? 'border' : fill];
  const textColor = colors[disabled ? 'textSecondary' : text];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor },
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={textColor} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} size={20} color={textColor} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'section'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 18,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
