import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonthParam } from '../../features/charges/useMonthParam';
import { useInvoicePages } from '../../features/invoices/api';
import { ExportSheet } from '../../features/invoices/ExportSheet';
import { InvoiceRow } from '../../features/invoices/InvoiceRow';
import { MonthFilter } from '../../features/invoices/MonthFilter';
import { OverdueCard } from '../../features/invoices/OverdueCard';
import { useInvoiceFilter } from '../../features/invoices/useInvoiceFilter';
import { useSearch } from '../../shared/hooks/useSearch';
import { useOfficeToday } from '../../shared/state/clock';
import { useIsOnline } from '../../shared/state/network';
import {
  ChipGroup,
  IconButton,
  QueryList,
  Row,
  Screen,
  SearchField,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';

const FILTERS = ['all', 'overdue', 'awaitingSlip', 'open', 'paid', 'void'];
const SHORTCUTS = [
  { routeName: 'MonthClose', icon: 'calendar-check-outline', labelKey: 'invoices.close.action' },
  { routeName: 'ChargeForm', icon: 'plus-minus-variant', labelKey: 'invoices.admin.addCharge' },
];

/** Every member's invoices. Takes `filter` and `month`. */
export function AdminInvoicesScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const isOnline = useIsOnline();
  const { searchQuery, searchFieldProps, clearSearch } = useSearch();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [month, setMonth] = useMonthParam();
  const { filter, queryArgs, chipGroupProps } = useInvoiceFilter(FILTERS);
  const query = useInvoicePages({ ...queryArgs, month, q: searchQuery });
  const emptyTexts =
    searchQuery || (month && filter === 'all')
      ? { title: t('invoices.admin.noMatch'), message: t('invoices.admin.noMatchHint') }
      : {
          title: t(`invoices.empty.titles.${filter}`),
          message: filter === 'all' && t('invoices.admin.emptyHint'),
        };
  const isFiltered = filter !== 'all' || Boolean(searchQuery || month);

  function clearFilters() {
    clearSearch();
    navigation.setParams({ filter: undefined, month: undefined });
  }

  function renderInvoice(invoice) {
    const slipProps = filter === 'awaitingSlip' && {
      badge: { label: t('invoices.slipForm.attach'), tone: 'purple' },
      onPress: () => navigation.navigate('SlipForm', { invoiceId: invoice.id }),
    };
    return <InvoiceRow showsMember invoice={invoice} today={today} {...slipProps} />;
  }

  return (
    <Screen
      title={t('invoices.sections.invoices')}
      query={query}
      actions={
        <>
          <IconButton
            isFilled
            icon="export-variant"
            label={t('invoices.export.title')}
            onPress={() => setIsExportOpen(true)}
          />
          <IconButton
            isFilled
            icon="plus"
            label={t('invoices.form.createTitle')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('InvoiceForm')}
          />
        </>
      }
      toolbar={
        <>
          <SearchField label={t('invoices.admin.search')} {...searchFieldProps} />
          <ChipGroup {...chipGroupProps} />
        </>
      }
    >
      <QueryList
        query={query}
        header={
          <>
            {filter === 'all' && !searchQuery && (
              <Row isWrapping gap="sm">
                {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
                  <WriteButton
                    key={routeName}
                    isCompact
                    isFlexible
                    variant="tonal"
                    icon={icon}
                    label={t(labelKey)}
                    onPress={() => navigation.navigate(routeName)}
                  />
                ))}
              </Row>
            )}
            <WriteFeedback />
            {filter === 'overdue' && <OverdueCard page={query.firstPage} />}
            <MonthFilter value={month} today={today} onChange={setMonth} />
          </>
        }
        renderItem={renderInvoice}
        empty={{
          icon: 'receipt-text-outline',
          ...emptyTexts,
          action: isFiltered && {
            variant: 'tonal',
            label: t('invoices.empty.showAll'),
            onPress: clearFilters,
          },
        }}
        errorTitle={t('invoices.error')}
      />
      {isExportOpen && <ExportSheet initialMonth={month} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}
