import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents, formatDate, joinDetails } from '../../shared/format';
import { InlineBanner } from '../../shared/ui';

/** @param {{ preview: import('../../shared/api').Schemas['BillingPreviewRead'] }} props */
export function MonthCloseWarnings({ preview, isCurrentMonth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastRun, flaggedSessionCount, uncollectedPrintCount } = preview;
  return (
    <>
      {lastRun && (
        <InlineBanner
          tone="green"
          icon="check-circle-outline"
          title={t('invoices.close.closedOn', { date: formatDate(lastRun.createdAt, 'long') })}
          message={joinDetails(
            t('invoices.count', { count: lastRun.invoiceCount }),
            formatCents(lastRun.totalCents),
          )}
          onPress={() => navigation.popTo('AdminInvoices', { month: lastRun.month })}
        />
      )}
      {isCurrentMonth && (
        <InlineBanner
          tone="orange"
          icon="calendar-clock-outline"
          title={t('invoices.close.notEnded')}
          message={t('invoices.close.laterCharges')}
        />
      )}
      {flaggedSessionCount > 0 && (
        <InlineBanner
          tone="orange"
          icon="flag-outline"
          title={t('invoices.close.flaggedSessions', { count: flaggedSessionCount })}
          message={t('invoices.close.flaggedSessionsHint')}
          onPress={() => navigation.navigate('SessionReview')}
        />
      )}
      {uncollectedPrintCount > 0 && (
        <InlineBanner
          tone="orange"
          icon="printer-outline"
          title={t('invoices.close.uncollectedPrints', { count: uncollectedPrintCount })}
          message={t('invoices.close.uncollectedPrintsHint')}
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'PrintQueue', params: { view: 'ready' } })
          }
        />
      )}
    </>
  );
}
