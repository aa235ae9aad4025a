import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useGetReservationQuery } from '../../features/reservations/api';
import { ReservationForm } from '../../features/reservations/ReservationForm';
import { getDurationMinutes } from '../../features/reservations/reservationRules';
import { useOpenRooms } from '../../features/rooms/useOpenRooms';
import { RecordLoader, Screen, StateMessage } from '../../shared/ui';

/** Takes `reservationId` to change a reservation, or `roomId`, `start` and `end` to create one. */
export function ReservationFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const targetMember = useTargetMember();
  const openRooms = useOpenRooms();
  const { reservationId, ...initialSlot } = route.params ?? {};
  const query = useGetReservationQuery({ id: reservationId }, { skip: !reservationId });
  const openReservations = () => navigation.popTo('Reservations', targetMember.params);

  if (reservationId) {
    return (
      <RecordLoader
        query={query}
        title={t('reservations.form.changeTitle')}
        errorTitle={t('reservations.form.error')}
      >
        {(reservation) => <ReservationForm reservation={reservation} onSaved={openReservations} />}
      </RecordLoader>
    );
  }
  if (getDurationMinutes(initialSlot) > 0) {
    // A waitlist push can replace the parameters of a form that is already open.
    const key = JSON.stringify(initialSlot);
    return <ReservationForm key={key} initialSlot={initialSlot} onSaved={openReservations} />;
  }
  return (
    <Screen title={t('reservations.form.createTitle')}>
      <StateMessage
        icon="calendar-blank-outline"
        title={t('reservations.empty.message')}
        action={{ label: t('reservations.empty.action'), onPress: openRooms }}
      />
    </Screen>
  );
}
