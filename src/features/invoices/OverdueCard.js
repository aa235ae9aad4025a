import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCents, joinDetails } from '../../shared/format';
import { radius, spacing, useTheme } from '../../shared/theme';
import { Column, Icon, Row, Text } from '../../shared/ui';

/** @param {{ page?: import('../../shared/api').Schemas['InvoicePage'] }} props */
export function OverdueCard({ page }) {
  const { t } = useTranslation();
  const { fill, text } = useTheme().tones.red;
  if (!page?.overdueCount) return null;
  const caption = joinDetails(
    t('invoices.overdueTotal'),
    t('invoices.count', { count: page.overdueCount }),
  );
  const total = formatCents(page.overdueTotalCents);
  return (
    <Row
      accessible
      role="summary"
      aria-label={`${caption}: ${total}`}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <Column isFlexible>
        <Text variant="secondary" color={text}>
          {caption}
        </Text>
        <Text variant="figure" color={text} isTabular>
          {total}
        </Text>
      </Column>
      <Icon name="alert-circle-outline" size={30} color={text} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});
