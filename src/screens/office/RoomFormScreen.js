import { useTranslation } from 'react-i18next';
import { useGetRoomQuery } from '../../features/roomAdmin/api';
import { RoomForm } from '../../features/roomAdmin/RoomForm';
import { RecordLoader } from '../../shared/ui';

/** Takes `roomId` to edit a room, or no parameter to add one. */
export function RoomFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const id = route.params?.roomId;
  const query = useGetRoomQuery({ id }, { skip: !id });
  return (
    <RecordLoader
      query={query}
      title={t('roomAdmin.form.title')}
      errorTitle={t('roomAdmin.form.error')}
    >
      {(room) => <RoomForm room={room} onDone={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
