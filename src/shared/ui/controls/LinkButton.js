import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export function LinkButton({
  label,
  color = 'primary',
  isUnderlined,
  disabled,
  onPress,
  ...props
}) {
  return (
    <Touchable style={styles.link} disabled={disabled} onPress={() => onPress()} {...props}>
      <Text
        variant="bodyStrong"
        color={disabled ? 'textSecondary' : color}
        maxFontSizeMultiplier={1.3}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
