import { formatTimeRange, joinDetails } from '../../shared/format';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { DateTile, ListRow } from '../../shared/ui';
import { buildReservationBadge } from './reservationLabels';

// The list's period implies these, so a narrow window gives their badge's width to the title.
const DEFAULT_STATES = ['booked', 'completed'];

/** @param {{ reservation: import('../../shared/api').Schemas['ReservationRead'] }} props */
export function ReservationRow({ reservation, onPress }) {
  const isWeekly = Boolean(reservation.seriesId) && reservation.state === 'booked';
  const showsBadge =
    !useIsNarrowWindow() || isWeekly || !DEFAULT_STATES.includes(reservation.state);
  return (
    <ListRow
      leading={<DateTile day={reservation.start} />}
      title={reservation.title}
      subtitle={joinDetails(formatTimeRange(reservation), reservation.roomName)}
      badge={showsBadge && buildReservationBadge(reservation)}
      onPress={onPress}
    />
  );
}
