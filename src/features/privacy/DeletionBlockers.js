import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../../shared/ui';

// Each blocker opens the screen that settles it.
const BLOCKER_ROWS = {
  unpaid_invoices: { routeName: 'Invoices', icon: 'receipt-text-outline', tone: 'red' },
  uninvoiced_amount: { routeName: 'InvoiceForm', icon: 'text-box-plus-outline', tone: 'orange' },
  uninvoiced_credit: { routeName: 'ChargeForm', icon: 'cash-refund', tone: 'orange' },
  future_reservations: { routeName: 'Reservations', icon: 'calendar-clock-outline', tone: 'blue' },
  open_session: { routeName: 'Member', icon: 'login', tone: 'green' },
};

export function DeletionBlockers({ member, blockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { memberId: member.id, memberName: member.name };
  return (
    <>
      <SectionHeader title={t('privacy.deletion.blockersTitle')} />
      <RowGroup>
        {blockers.map(({ kind, message }) => {
          const { routeName, ...appearance } = BLOCKER_ROWS[kind];
          return (
            <ListRow
              key={kind}
              {...appearance}
              title={message}
              subtitle={t(`privacy.deletion.remedies.${kind}`)}
              onPress={() => navigation.navigate(routeName, params)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
