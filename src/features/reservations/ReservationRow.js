import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTimeRange, getTimeOfDay, joinDetails } from '../../shared/format';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { createStyleHook, radius } from '../../shared/theme';
import { Column, DateTile, ListRow, Row, Text } from '../../shared/ui';
import { formatRoomTitle } from '../rooms/roomLabels';
import { buildReservationBadge } from './reservationLabels';

const ORDINARY_STATES = ['booked', 'completed'];

/** @param {{ reservation: import('../../shared/api').Schemas['ReservationRead'] }} props */
export function ReservationRow({ reservation, onPress }) {
  // In a narrow window, the title needs the room more than a state that the list implies.
  const showsBadge = !useIsNarrowWindow() || !ORDINARY_STATES.includes(reservation.state);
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

/** @param {{ reservation: import('../../shared/api').Schemas['ReservationRead'] }} props */
export function TodayReservationRow({ reservation, isInProgress, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const times = (
    <Row align="stretch">
      <Column style={styles.times}>
        <Text variant="bodyStrong" isTabular>
          {getTimeOfDay(reservation.start)}
        </Text>
        <Text variant="secondary" isTabular>
          {getTimeOfDay(reservation.end)}
        </Text>
      </Column>
      <View style={styles.rule} />
    </Row>
  );
  return (
    <ListRow
      leading={times}
      title={reservation.title}
      subtitle={formatRoomTitle({ name: reservation.roomName, type: reservation.roomType })}
      badge={isInProgress && { label: t('reservations.inProgress'), tone: 'green' }}
      onPress={onPress}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  times: { alignItems: 'center' },
  rule: { width: 3, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
