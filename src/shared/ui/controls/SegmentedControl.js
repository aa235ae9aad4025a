import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';
import { useMaxCellFontScale } from '../../theme/fontScale';
import { Text } from '../display/Text';
import { TAB_LIST_PROPS, TAB_ROLE } from './tabRoles';
import { Touchable } from './Touchable';

/** `options` are { value, label }. In a narrow window, a segment's width follows its label. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const maxFontScale = useMaxCellFontScale();
  const { tones } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <View {...TAB_LIST_PROPS} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isNarrow && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                align="center"
                color={isSelected ? 'text' : tones.neutral.text}
                maxFontSizeMultiplier={maxFontScale}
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
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  equalSegment: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 10 },
  selected: { backgroundColor: colors.selectedSegment },
}));
