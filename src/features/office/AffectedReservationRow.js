import { useNavigation } from '@react-navigation/native';
import { formatTimeRange, joinDetails } from '../../shared/format';
import { DateTile, ListRow } from '../../shared/ui';

/**
 * Opens the reservation among those of its member, where the admin can move or cancel it.
 * @param {{ reservation: import('../../shared/api').Schemas['ScheduleEntryRead'] }} props
 */
export function AffectedReservationRow({ reservation }) {
  const navigation = useNavigation();
  const { id: reservationId, memberId, memberName } = reservation;
  return (
    <ListRow
      leading={<DateTile day={reservation.start} />}
      title={memberName}
      subtitle={joinDetails(formatTimeRange(reservation), reservation.roomName)}
      onPress={() => navigation.navigate('Reservations', { memberId, memberName, reservationId })}
    />
  );
}
