import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCents } from '../../shared/format';
import { radius, spacing, useTheme } from '../../shared/theme';
import { Row, Text } from '../../shared/ui';
import { CATEGORY_ICONS } from './categories';

// The widest label and an amount below LONG_AMOUNT_CENTS fit in this width.
const MIN_LEGEND_COLUMN_WIDTH = 155;
const LONG_AMOUNT_CENTS = 100_000;

/**
 * A statement's split by category, as a bar with a legend.
 * @param {{ categories: import('../../shared/api').Schemas['CategoryTotalRead'][] }} props
 */
export function CategoryTotals({ categories }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const getFill = (category) => ({ backgroundColor: tones[CATEGORY_ICONS[category].tone].solid });
  const segments = categories.filter(({ totalCents }) => totalCents > 0);
  const legendEntries = categories.filter(
    ({ category, totalCents }) => category !== 'other' || totalCents !== 0,
  );
  const hasLongAmount = categories.some(
    ({ totalCents }) => Math.abs(totalCents) >= LONG_AMOUNT_CENTS,
  );
  const columnStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: hasLongAmount ? '100%' : MIN_LEGEND_COLUMN_WIDTH * fontScale,
  };
  return (
    <>
      <View
        aria-hidden
        style={[styles.bar, segments.length === 0 && { backgroundColor: colors.border }]}
      >
        {segments.map(({ category, totalCents }) => (
          <View key={category} style={[styles.segment, getFill(category), { flex: totalCents }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {legendEntries.map(({ category, totalCents }) => (
          <Row key={category} accessible gap="sm" style={[styles.legendEntry, columnStyle]}>
            <View style={[styles.dot, getFill(category)]} />
            <Text variant="secondary" style={styles.legendLabel}>
              {t(`statement.categories.${category}`)}
            </Text>
            <Text variant="label" isTabular>
              {formatCents(totalCents)}
            </Text>
          </Row>
        ))}
        {/* Keeps an odd last entry in its column. */}
        <View style={columnStyle} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  segment: { minWidth: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { paddingVertical: 3 },
  legendLabel: { flex: 1 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
