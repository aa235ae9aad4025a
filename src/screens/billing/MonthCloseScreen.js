import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCard } from '../../features/charges/MonthCard';
import { useMonthParam } from '../../features/charges/useMonthParam';
import { useBillingPreviewPages } from '../../features/invoices/api';
import { getDefaultDueDate } from '../../features/invoices/dueDates';
import { MemberTotalRow } from '../../features/invoices/MemberTotalRow';
import { MonthCloseSheet } from '../../features/invoices/MonthCloseSheet';
import { MonthCloseWarnings } from '../../features/invoices/MonthCloseWarnings';
import { formatCents, getMonth, getPreviousMonth } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { ActionBar, DateField, QueryList, Screen, WriteButton } from '../../shared/ui';

/** Takes `month`, by default the previous one. */
export function MonthCloseScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const [month, setMonth] = useMonthParam(getPreviousMonth(getMonth(today)));
  const [dueDate = getDefaultDueDate(today), setDueDate] = useState();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useBillingPreviewPages({ month });
  const preview = query.firstPage;
  const hasInvoicesToIssue = preview?.invoiceCount > 0;

  function openIssuedInvoices() {
    setIsConfirming(false);
    navigation.popTo('AdminInvoices', { month, filter: 'awaitingSlip' });
  }

  return (
    <Screen
      title={t('invoices.close.title')}
      query={query}
      footer={
        hasInvoicesToIssue && (
          <ActionBar
            title={formatCents(preview.totalCents)}
            subtitle={t('invoices.count', { count: preview.invoiceCount })}
          >
            <WriteButton label={t('invoices.close.action')} onPress={() => setIsConfirming(true)} />
          </ActionBar>
        )
      }
    >
      <QueryList
        query={query}
        header={
          <>
            <MonthCard
              month={month}
              totalCents={hasInvoicesToIssue ? preview.totalCents : undefined}
              onMonthChange={setMonth}
            >
              {hasInvoicesToIssue && (
                <DateField
                  label={t('invoices.dueDate')}
                  value={dueDate}
                  minDay={today}
                  onChange={setDueDate}
                />
              )}
            </MonthCard>
            {preview && (
              <MonthCloseWarnings preview={preview} isCurrentMonth={month === getMonth(today)} />
            )}
          </>
        }
        getSectionTitle={() => t('invoices.close.members')}
        renderItem={(member) => <MemberTotalRow member={member} month={month} />}
        empty={{
          icon: 'check',
          tone: 'green',
          title: t('invoices.close.emptyTitle'),
          message: t('invoices.close.emptyMessage'),
        }}
        errorTitle={t('invoices.close.error')}
      />
      {isConfirming && preview && (
        <MonthCloseSheet
          month={month}
          dueDate={dueDate}
          preview={preview}
          onIssued={openIssuedInvoices}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
