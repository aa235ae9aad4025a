import { View } from 'react-native';
import { getTimeOfDay } from '../../shared/format';
import { createStyleHook, radius } from '../../shared/theme';
import { Column, ListRow, Row, Text } from '../../shared/ui';
import { formatRoomTitle } from '../rooms/roomLabels';
import { buildInProgressBadge } from './reservationLabels';

/** @param {{ reservation: import('../../shared/api').Schemas['ReservationRead'] }} props */
export function TodayReservationRow({ reservation, now, onPress }) {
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
      badge={buildInProgressBadge(reservation, now)}
      onPress={onPress}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  times: { alignItems: 'center' },
  rule: { width: 3, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
