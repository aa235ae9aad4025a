import { useTranslation } from 'react-i18next';
import { useRoomBlockPages } from '../../features/roomBlocks/api';
import { RoomBlockRow } from '../../features/roomBlocks/RoomBlockRow';
import { ActionBar, QueryList, Screen, WriteButton } from '../../shared/ui';

export function RoomBlocksScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useRoomBlockPages();
  return (
    <Screen
      title={t('roomBlocks.title')}
      query={query}
      footer={
        <ActionBar>
          <WriteButton
            icon="plus"
            label={t('roomBlocks.create')}
            onPress={() => navigation.navigate('RoomBlockForm')}
          />
        </ActionBar>
      }
    >
      <QueryList
        query={query}
        renderItem={(block) => <RoomBlockRow key={block.id} block={block} />}
        empty={{
          icon: 'wrench-outline',
          title: t('roomBlocks.empty.title'),
          message: t('roomBlocks.empty.message'),
        }}
        errorTitle={t('roomBlocks.error')}
      />
    </Screen>
  );
}
