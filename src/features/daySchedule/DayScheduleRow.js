import { useNavigation } from '@react-navigation/native';
import { formatTimeRange, joinDetails } from '../../shared/format';
import { Avatar, ListRow } from '../../shared/ui';
import { buildInProgressBadge } from '../reservations/reservationLabels';

/** @param {{ reservation: import('../../shared/api').Schemas['AffectedReservationRead'] }} props */
export function DayScheduleRow({ reservation, now }) {
  const navigation = useNavigation();
  const { id: reservationId, memberId, memberName } = reservation;
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={joinDetails(formatTimeRange(reservation), reservation.roomName)}
      badge={buildInProgressBadge(reservation, now)}
      onPress={() => navigation.navigate('Reservations', { memberId, memberName, reservationId })}
    />
  );
}
