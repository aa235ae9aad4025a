import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../shared/state/network';
import { ActionTile, Row } from '../../shared/ui';
import { useOpenRooms } from '../rooms/useOpenRooms';

export function HomeActions({ home }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openRooms = useOpenRooms();
  return (
    <Row align="stretch" gap="sm">
      <ActionTile
        icon="calendar-plus"
        tone="blue"
        title={t('reservations.book')}
        subtitle={
          isOnline ? t('home.freeRooms', { count: home.freeRoomCount }) : t('home.needsInternet')
        }
        disabled={!isOnline}
        onPress={openRooms}
      />
    </Row>
  );
}
