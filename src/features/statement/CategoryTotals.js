import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../shared/format';
import { radius, spacing, useTheme } from '../../shared/theme';
import { Row, Text } from '../../shared/ui';
import { CATEGORY_ICONS } from './categories';

/**
 * A statement's split by category, as a bar with a legend.
 * @param {{ categories: import('../../shared/api').Schemas['CategoryTotalRead'][] }} props
 */
export function CategoryTotals({ categories }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const getFill = (category) => ({ backgroundColor: tones[CATEGORY_ICONS[category].tone].solid });
  const segments = categories.filter(({ totalCents }) => totalCents > 0);
  const legendEntries = categories.filter(
    ({ category, totalCents }) => category !== 'other' || totalCents !== 0,
  );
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
          <Row key={category} accessible gap="sm" style={styles.legendEntry}>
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
        <View style={[styles.legendEntry, styles.filler]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  segment: { minWidth: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { minWidth: 145, flexGrow: 1, flexBasis: '40%', paddingVertical: 3 },
  filler: { paddingVertical: 0 },
  legendLabel: { flex: 1 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
