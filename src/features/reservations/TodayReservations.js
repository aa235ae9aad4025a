import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayHeading } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { ListRow, RowGroup, SectionHeader } from '../../shared/ui';
import { useOpenRooms } from '../rooms/useOpenRooms';
import { TodayReservationRow } from './ReservationRow';
import { ReservationSheet } from './ReservationSheet';

/** Home's section of the day's bookings. */
export function TodayReservations({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useOfficeToday();
  const openRooms = useOpenRooms();
  const [selectedReservation, setSelectedReservation] = useState(null);
  return (
    <>
      <SectionHeader
        // A cached Home can be from an earlier day.
        title={formatDayHeading(home.now, today)}
        action={{
          label: t('reservations.title'),
          onPress: () => navigation.navigate('Reservations'),
        }}
      />
      <RowGroup>
        {home.todayReservations.map((reservation) => (
          <TodayReservationRow
            key={reservation.id}
            reservation={reservation}
            onPress={() => setSelectedReservation(reservation)}
          />
        ))}
        {home.todayReservations.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('reservations.noneToday')}
            subtitle={t('reservations.empty.message')}
            onPress={openRooms}
          />
        )}
      </RowGroup>
      {selectedReservation && (
        <ReservationSheet
          reservation={selectedReservation}
          onClose={() => setSelectedReservation(null)}
        />
      )}
    </>
  );
}
