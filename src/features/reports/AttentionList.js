import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents, formatDate, joinDetails } from '../../shared/format';
import { InlineBanner, ListRow, RowGroup, SectionHeader } from '../../shared/ui';

/** @param {{ overview: import('../../shared/api').Schemas['OverviewRead'] }} props */
export function AttentionList({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closingMonth, uninvoiced, counts, flaggedSessionCount, jobs } = overview;
  const rows = [
    uninvoiced.invoiceCount > 0 && {
      icon: 'text-box-plus-outline',
      title: t('overview.attention.monthClose', { month: formatDate(closingMonth, 'month') }),
      subtitle: joinDetails(
        t('overview.attention.members', { count: uninvoiced.invoiceCount }),
        formatCents(uninvoiced.totalCents),
      ),
      onPress: () => navigation.navigate('MonthClose', { month: closingMonth }),
    },
    counts.deletionRequestCount > 0 && {
      icon: 'account-remove-outline',
      tone: 'red',
      title: t('overview.attention.deletions', { count: counts.deletionRequestCount }),
      subtitle: t('overview.attention.deletionsHint'),
      onPress: () => navigation.navigate('DeletionRequests'),
    },
    flaggedSessionCount > 0 && {
      icon: 'flag-outline',
      tone: 'orange',
      title: t('overview.attention.flagged', { count: flaggedSessionCount }),
      subtitle: t('overview.attention.flaggedHint'),
      onPress: () => navigation.navigate('SessionReview'),
    },
    counts.missingSlipCount > 0 && {
      icon: 'barcode',
      tone: 'purple',
      title: t('overview.attention.slips', { count: counts.missingSlipCount }),
      subtitle: t('overview.attention.slipsHint'),
      onPress: () => navigation.navigate('AdminInvoices', { filter: 'awaitingSlip' }),
    },
  ].filter(Boolean);

  if (rows.length === 0 && !jobs.isStopped) return null;
  return (
    <>
      <SectionHeader title={t('overview.attention.title')} />
      {jobs.isStopped && (
        <InlineBanner
          tone="red"
          title={t('overview.attention.jobsTitle')}
          message={t('overview.attention.jobsMessage')}
        />
      )}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row) => (
            <ListRow key={row.icon} {...row} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
