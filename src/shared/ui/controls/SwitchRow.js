import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyleHook, radius } from '../../theme';
import { ListRow } from '../display/ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 120 };

/** A ListRow that is one switch: the whole row is the touch target and the accessible control. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const styles = useStyles();
  const thumbPosition = { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack, disabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbPosition, THUMB_TRANSITION]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: tones.neutral.solid },
  activeTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
  },
}));
