import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { Icon } from '../display/Icon';

export function IconButton({ icon, label, color, fill, isFilled, disabled, onPress, style }) {
  const { colors, tones } = useTheme();
  return (
    <PaperIconButton
      icon={() => <Icon name={icon} color={color ?? tones.neutral.text} />}
      accessibilityLabel={label}
      containerColor={isFilled ? (colors[fill] ?? tones.neutral.fill) : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  disabled: { opacity: 0.35 },
});
