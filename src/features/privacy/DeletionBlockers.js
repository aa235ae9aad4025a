import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../../shared/ui';

// Each blocker opens the screen that settles it. Settling one can add to those after it.
const BLOCKER_ROWS = {
  open_session: { routeName: 'Member', icon: 'login', tone: 'green' },
  future_reservations: { routeName: 'Reservations', icon: 'calendar-clock-outline', tone: 'blue' },
  uninvoiced_amount: { routeName: 'InvoiceForm', icon: 'text-box-plus-outline', tone: 'orange' },
  uninvoiced_credit: { routeName: 'ChargeForm', icon: 'cash-refund', tone: 'orange' },
  unpaid_invoices: { routeName: 'Invoices', icon: 'receipt-text-outline', tone: 'red' },
};

/**
 * @param {{
 *   member: import('../../shared/api').Schemas['MemberRead'],
 *   blockers: import('../../shared/api').Schemas['DeletionBlockerRead'][],
 * }} props
 */
export function DeletionBlockers({ member, blockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { memberId: member.id, memberName: member.name };
  const kinds = Object.keys(BLOCKER_ROWS);
  const sortedBlockers = kinds.flatMap((kind) =>
    blockers.filter((blocker) => blocker.kind === kind),
  );
  return (
    <>
      <SectionHeader title={t('privacy.deletion.blockersTitle')} />
      <RowGroup>
        {sortedBlockers.map(({ kind, message }) => {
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
