import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../shared/state/network';
import { ActionTile, Row } from '../../shared/ui';
import { useOpenRooms } from '../rooms/useOpenRooms';

/** @param {{ home: import('../../shared/api').Schemas['HomeRead'] }} props */
export function HomeActions({ home: { freeRoomCount, queueCounts } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openRooms = useOpenRooms();
  return (
    <Row align="stretch" gap="sm">
      <ActionTile
        icon="calendar-plus"
        tone="blue"
        title={t('reservations.book')}
        subtitle={
          isOnline ? t('home.freeRooms', { count: freeRoomCount }) : t('home.needsInternet')
        }
        disabled={!isOnline}
        onPress={openRooms}
      />
      <ActionTile
        icon="coffee-outline"
        tone="orange"
        title={t('home.order')}
        subtitle={t('home.openOrders', { count: queueCounts.openOrderCount })}
        onPress={() => navigation.navigate('Order')}
      />
      <ActionTile
        icon="printer-outline"
        tone="purple"
        title={t('home.print')}
        subtitle={t('home.readyPrints', { count: queueCounts.readyPrintJobCount })}
        onPress={() => navigation.navigate('Print')}
      />
    </Row>
  );
}
