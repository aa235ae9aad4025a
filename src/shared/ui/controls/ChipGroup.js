import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { Touchable } from './Touchable';

const MIN_GRID_COLUMN_WIDTH = 72;

export function Chip({ label, isSelected, role = 'radio', style, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <Text variant="bodyStrong" align="center" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A single choice among `options` ({ value, label }). It scrolls sideways unless `isWrapping`. */
export function ChipGroup({ label, options, value, onChange, isWrapping }) {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping={isWrapping}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (isWrapping) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

/** A single choice among `options` with labels as short as a time, in columns of equal width. */
export function ChipGrid({ label, options, value, onChange }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor((width - 2 * spacing.lg) / (MIN_GRID_COLUMN_WIDTH * fontScale));
  const cellWidth = `${Math.floor(100 / columnCount)}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option.value} style={[styles.gridCell, { width: cellWidth }]}>
          <Chip
            label={option.label}
            isSelected={option.value === value}
            style={styles.gridChip}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridCell: { padding: spacing.xs },
  gridChip: { paddingHorizontal: 0, borderRadius: radius.control },
  chip: {
    flexShrink: 1,
    minWidth: 52,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
