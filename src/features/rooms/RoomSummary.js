import { Column, IconCircle, Row, Text } from '../../shared/ui';
import { formatRoomDetails, formatRoomTitle, ROOM_ICONS } from './roomLabels';

export function RoomSummary({ room, trailing }) {
  return (
    <Row>
      <IconCircle {...ROOM_ICONS[room.type]} />
      <Column isFlexible>
        <Text variant="bodyStrong">{formatRoomTitle(room)}</Text>
        <Text variant="secondary">{formatRoomDetails(room)}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
