// Links from the member page to the screens that staff use for the target member.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../shared/state/network';
import { ActionTile, Column, ListRow, Row, RowGroup, WriteFeedback } from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';

const ACTION_ROWS = [
  [
    { name: 'book', routeName: 'Rooms', icon: 'calendar-plus', tone: 'blue' },
    { name: 'order', routeName: 'Order', icon: 'coffee-outline', tone: 'orange' },
  ],
  [
    { name: 'print', routeName: 'Print', icon: 'printer-outline', tone: 'purple' },
    { name: 'charge', routeName: 'ChargeForm', icon: 'scanner', tone: 'pink' },
  ],
];
const RECORD_LINKS = [
  { name: 'sessions', routeName: 'CheckInHistory', icon: 'history', tone: 'green' },
  { name: 'orders', routeName: 'Orders', icon: 'coffee-outline', tone: 'orange' },
  { name: 'messages', routeName: 'Messages', icon: 'message-text-outline', tone: 'purple' },
  { name: 'visitors', routeName: 'Visitors', icon: 'account-outline', tone: 'green' },
  { name: 'statement', routeName: 'Statement', icon: 'format-list-bulleted', tone: 'blue' },
  { name: 'invoices', routeName: 'Invoices', icon: 'receipt-text-outline', tone: 'pink' },
];

export function MemberActionTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useTargetMember();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      {ACTION_ROWS.map((actions) => (
        <Row key={actions[0].name} align="stretch" gap="sm">
          {actions.map(({ name, routeName, ...tileProps }) => (
            <ActionTile
              key={name}
              {...tileProps}
              title={t(`staff.actions.${name}.title`)}
              subtitle={t(`staff.actions.${name}.subtitle`)}
              disabled={!isOnline}
              onPress={() => navigation.navigate(routeName, params)}
            />
          ))}
        </Row>
      ))}
      <WriteFeedback />
    </Column>
  );
}

export function MemberRecordLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useTargetMember();
  return (
    <RowGroup>
      {RECORD_LINKS.map(({ name, routeName, ...rowProps }) => (
        <ListRow
          key={name}
          {...rowProps}
          title={t(`staff.records.${name}`)}
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
    </RowGroup>
  );
}
