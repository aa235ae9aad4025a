import { useTranslation } from 'react-i18next';
import { useRoomPages } from '../../features/roomAdmin/api';
import { RoomBlocksLink } from '../../features/roomBlocks/RoomBlocksLink';
import { formatRoomDetails, ROOM_ICONS } from '../../features/rooms/roomLabels';
import { formatCompactCents } from '../../shared/format';
import { ActionBar, ListRow, QueryList, Screen, WriteButton } from '../../shared/ui';

export function AdminRoomsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useRoomPages({ includeArchived: true });
  return (
    <Screen
      title={t('rooms.title')}
      query={query}
      footer={
        <ActionBar>
          <WriteButton
            icon="plus"
            label={t('roomAdmin.add')}
            onPress={() => navigation.navigate('RoomForm')}
          />
        </ActionBar>
      }
    >
      <QueryList
        query={query}
        header={query.items?.length > 0 && <RoomBlocksLink />}
        renderItem={(room) => (
          <ListRow
            icon={ROOM_ICONS[room.type].icon}
            tone={room.active ? ROOM_ICONS[room.type].tone : 'neutral'}
            title={room.name}
            subtitle={formatRoomDetails(room)}
            value={`${formatCompactCents(room.hourlyPrice)}/h`}
            badge={!room.active && { label: t('roomAdmin.archived') }}
            onPress={() => navigation.navigate('RoomForm', { roomId: room.id })}
          />
        )}
        empty={{ icon: 'door', title: t('rooms.empty.title'), message: t('roomAdmin.empty') }}
        errorTitle={t('rooms.error')}
      />
    </Screen>
  );
}
