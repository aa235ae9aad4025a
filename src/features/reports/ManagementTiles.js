import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionTile, ListRow, Row, RowGroup, SectionHeader } from '../../shared/ui';

function buildTileRows({ counts, overdue }) {
  return [
    [
      {
        name: 'members',
        routeName: 'AdminMembers',
        icon: 'account-multiple-outline',
        tone: 'blue',
        count: counts.memberCount,
      },
      {
        name: 'invoices',
        routeName: 'AdminInvoices',
        icon: 'receipt-text-outline',
        tone: 'pink',
        count: overdue.invoiceCount,
      },
    ],
    [
      {
        name: 'rooms',
        routeName: 'AdminRooms',
        icon: 'door',
        tone: 'purple',
        count: counts.roomCount,
      },
      {
        name: 'packages',
        routeName: 'AdminPackages',
        icon: 'timer-sand',
        tone: 'green',
        count: counts.lowPackageCount,
      },
    ],
    [
      {
        name: 'items',
        routeName: 'AdminItems',
        icon: 'coffee-outline',
        tone: 'orange',
        count: counts.itemCount,
      },
      {
        name: 'companies',
        routeName: 'AdminCompanies',
        icon: 'domain',
        tone: 'blue',
        count: counts.companyCount,
      },
    ],
    [
      { name: 'reports', routeName: 'Reports', icon: 'chart-bar', tone: 'green' },
      { name: 'office', routeName: 'OfficeSettings', icon: 'cog-outline', tone: 'neutral' },
    ],
  ];
}

/** @param {{ overview: import('../../shared/api').Schemas['OverviewRead'] }} props */
export function ManagementTiles({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('overview.manage')} />
      {buildTileRows(overview).map((tiles) => (
        <Row key={tiles[0].name} align="stretch">
          {tiles.map(({ name, routeName, count, ...appearance }) => (
            <ActionTile
              key={name}
              {...appearance}
              title={t(`overview.tiles.${name}.title`)}
              subtitle={t(`overview.tiles.${name}.subtitle`, { count })}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Row>
      ))}
      <RowGroup>
        <ListRow
          icon="history"
          tone="neutral"
          title={t('reports.audit.title')}
          subtitle={t('reports.audit.subtitle')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </RowGroup>
    </>
  );
}
