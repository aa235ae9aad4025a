import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../shared/ui';
import { useDeleteRoomMutation } from './api';

/** @param {{ room: import('../../shared/api').Schemas['RoomRead'] }} props */
export function RoomDeletionButton({ room, onOpenReservations, onDeleted }) {
  const { t } = useTranslation();
  const [deleteRoom, result] = useDeleteRoomMutation();
  const hasReservations = result.error?.code === 'room_has_future_reservations';
  return (
    <ConfirmedAction
      mutation={[deleteRoom, result]}
      args={{ id: room.id }}
      label={t('roomAdmin.deletion.action')}
      title={t('roomAdmin.deletion.title', { name: room.name })}
      consequence={t('roomAdmin.deletion.consequence')}
      errorAction={
        hasReservations && { label: t('roomAdmin.reservations.open'), onPress: onOpenReservations }
      }
      successMessage={({ isArchived }) =>
        isArchived ? t('roomAdmin.deletion.archived') : t('roomAdmin.deletion.deleted')
      }
      onSuccess={onDeleted}
    />
  );
}
