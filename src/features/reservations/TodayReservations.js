import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns/isAfter';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../shared/api';
import { formatDayHeading } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import { ListRow, RowGroup, SectionHeader } from '../../shared/ui';
import { formatRoomTitle } from '../rooms/roomLabels';
import { useOpenRooms } from '../rooms/useOpenRooms';
import { AgendaRow } from './AgendaRow';
import { ExtensionBanner, ExtensionSheet } from './ExtensionOffer';
import { isInProgress } from './reservationRules';
import { ReservationSheet } from './ReservationSheet';

/** The start of a reservation changes no data, so no live event would fetch its extension offer. */
function useRefetchOnReservationStart(home, now) {
  const dispatch = useDispatch();
  const hasStartedSinceFetch = home.todayReservations.some(
    (reservation) => isInProgress(reservation, now) && !isInProgress(reservation, home.now),
  );
  useEffect(() => {
    if (hasStartedSinceFetch) dispatch(api.util.invalidateTags(['reservations']));
  }, [dispatch, hasStartedSinceFetch]);
}

/**
 * Home's section of the day's reservations.
 * @param {{ home: import('../../shared/api').Schemas['HomeRead'] }} props
 */
export function TodayReservations({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useOfficeNow();
  const openRooms = useOpenRooms();
  const [selectedReservation, setSelectedReservation] = useState(null);
  const [selectedOffer, setSelectedOffer] = useState(null);
  const offer = home.extensionOffer;
  useRefetchOnReservationStart(home, now);
  return (
    <>
      <SectionHeader
        // A cached Home can be from an earlier day.
        title={formatDayHeading(home.now, now)}
        action={{
          label: t('reservations.title'),
          onPress: () => navigation.navigate('Reservations'),
        }}
      />
      <RowGroup>
        {home.todayReservations.map((reservation) => (
          <AgendaRow
            key={reservation.id}
            reservation={reservation}
            now={now}
            title={reservation.title}
            subtitle={formatRoomTitle({ name: reservation.roomName, type: reservation.roomType })}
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
      {offer && isAfter(offer.start, now) && (
        <ExtensionBanner offer={offer} onPress={() => setSelectedOffer(offer)} />
      )}
      {selectedOffer && (
        <ExtensionSheet offer={selectedOffer} onClose={() => setSelectedOffer(null)} />
      )}
      {selectedReservation && (
        <ReservationSheet
          reservation={selectedReservation}
          onClose={() => setSelectedReservation(null)}
        />
      )}
    </>
  );
}
