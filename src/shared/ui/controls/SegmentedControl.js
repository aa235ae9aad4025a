import { View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

/** `options` are { value, label }. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                align="center"
                color={isSelected ? 'text' : tones.neutral.text}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.border },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 10 },
  selected: { backgroundColor: colors.selectedSegment },
}));
