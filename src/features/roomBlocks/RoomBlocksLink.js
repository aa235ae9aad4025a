import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../shared/ui';

export function RoomBlocksLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="wrench-outline"
        tone="neutral"
        title={t('roomBlocks.title')}
        subtitle={t('roomBlocks.hint')}
        onPress={() => navigation.navigate('RoomBlocks')}
      />
    </RowGroup>
  );
}
