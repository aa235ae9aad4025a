import { useTranslation } from 'react-i18next';
import { AffectedReservationRow } from '../../features/office/AffectedReservationRow';
import { useRoomReservationPages } from '../../features/roomAdmin/api';
import { QueryList, Screen } from '../../shared/ui';

export function RoomReservationsScreen({ route }) {
  const { t } = useTranslation();
  const query = useRoomReservationPages({ id: route.params.roomId });
  return (
    <Screen title={t('roomAdmin.reservations.title')} query={query}>
      <QueryList
        query={query}
        renderItem={(reservation) => <AffectedReservationRow reservation={reservation} />}
        empty={{ icon: 'calendar-blank-outline', title: t('roomAdmin.reservations.none') }}
        errorTitle={t('office.affected.error')}
      />
    </Screen>
  );
}
