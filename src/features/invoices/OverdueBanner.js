import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents, joinDetails } from '../../shared/format';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { InlineBanner } from '../../shared/ui';

/** @param {{ overdue: import('../../shared/api').Schemas['InvoiceTotalsRead'] }} props */
export function OverdueBanner({ overdue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  if (overdue.invoiceCount === 0) return null;
  const amountText = t('invoices.overdueAmount', { amount: formatCents(overdue.totalCents) });
  const countText = t('invoices.count', { count: overdue.invoiceCount });
  return (
    <InlineBanner
      tone="red"
      title={isNarrow ? amountText : joinDetails(amountText, countText)}
      message={isNarrow && countText}
      onPress={() => navigation.navigate('Billing', { section: 'invoices', filter: 'overdue' })}
    />
  );
}
