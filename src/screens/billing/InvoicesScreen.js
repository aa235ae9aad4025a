import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInvoicePages } from '../../features/invoices/api';
import { InvoiceRow } from '../../features/invoices/InvoiceRow';
import { OverdueCard } from '../../features/invoices/OverdueCard';
import { useInvoiceFilter } from '../../features/invoices/useInvoiceFilter';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useOfficeToday } from '../../shared/state/clock';
import { useCurrentMember, useIsAdmin, useIsStaff } from '../../shared/state/session';
import { ChipGroup, IconButton, QueryList, Screen } from '../../shared/ui';

const FILTERS = ['all', 'overdue', 'open', 'paid'];

/** One member's invoices. The Billing tab passes its own `title` and `toolbar`. */
export function InvoicesScreen({ title, toolbar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useOfficeToday();
  const currentMember = useCurrentMember();
  const isStaff = useIsStaff();
  const isAdmin = useIsAdmin();
  const { memberId = currentMember.id, params, subtitle } = useTargetMember();
  const { filter, queryArgs, chipGroupProps } = useInvoiceFilter(FILTERS);
  const query = useInvoicePages({ ...queryArgs, memberId });

  function openStatement() {
    if (isStaff) navigation.navigate('Statement', params);
    else navigation.setParams({ section: 'statement' });
  }

  const emptyAction =
    filter === 'all'
      ? { label: t('invoices.empty.openStatement'), onPress: openStatement }
      : {
          variant: 'tonal',
          label: t('invoices.empty.showAll'),
          onPress: () => chipGroupProps.onChange('all'),
        };
  return (
    <Screen
      title={title ?? t('invoices.sections.invoices')}
      subtitle={subtitle}
      toolbar={toolbar}
      query={query}
      actions={
        isAdmin && (
          <IconButton
            isFilled
            icon="plus"
            label={t('invoices.form.createTitle')}
            onPress={() => navigation.navigate('InvoiceForm', params)}
          />
        )
      }
    >
      <QueryList
        query={query}
        header={
          <>
            {/* `data` keeps the previous filter's result, so the card stays while the next loads. */}
            <OverdueCard page={query.data?.pages[0]} />
            <ChipGroup {...chipGroupProps} />
          </>
        }
        renderItem={(invoice) => <InvoiceRow invoice={invoice} today={today} />}
        empty={{
          icon: 'receipt-text-outline',
          title: t(`invoices.empty.titles.${filter}`),
          message: filter === 'all' && t('invoices.empty.message'),
          action: emptyAction,
        }}
        errorTitle={t('invoices.error')}
      />
    </Screen>
  );
}
