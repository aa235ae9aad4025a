import { ScrollView } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected, role = 'radio', onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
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

const useStyles = createStyleHook(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
  chip: {
    minWidth: 52,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
