import { CardHeader, IconCircle } from '../../shared/ui';
import { formatRoomDetails, formatRoomTitle, ROOM_ICONS } from './roomLabels';

/** @param {{ room: import('../../shared/api').Schemas['RoomRead'] }} props */
export function RoomSummary({ room, trailing }) {
  return (
    <CardHeader
      leading={<IconCircle {...ROOM_ICONS[room.type]} />}
      title={formatRoomTitle(room)}
      subtitle={formatRoomDetails(room)}
      trailing={trailing}
    />
  );
}
