import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents, joinDetails } from '../../shared/format';
import { InlineBanner } from '../../shared/ui';

/** @param {{ overdue: import('../../shared/api').Schemas['InvoiceTotalsRead'] }} props */
export function OverdueBanner({ overdue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (overdue.invoiceCount === 0) return null;
  return (
    <InlineBanner
      tone="red"
      title={joinDetails(
        t('invoices.overdueAmount', { amount: formatCents(overdue.totalCents) }),
        t('invoices.count', { count: overdue.invoiceCount }),
      )}
      onPress={() => navigation.navigate('Billing', { section: 'invoices', filter: 'overdue' })}
    />
  );
}
