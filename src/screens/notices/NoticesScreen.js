import { useTranslation } from 'react-i18next';
import { useNoticePages } from '../../features/notices/api';
import { NoticeList } from '../../features/notices/NoticeList';
import { StaffHeaderActions } from '../../features/staff/StaffHeaderActions';
import { ActionBar, Screen, WriteButton } from '../../shared/ui';

export function NoticesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNoticePages();
  return (
    <Screen
      title={t('notices.title')}
      actions={<StaffHeaderActions />}
      query={query}
      footer={
        <ActionBar>
          <WriteButton
            icon="plus"
            label={t('notices.add')}
            onPress={() => navigation.navigate('NoticeForm')}
          />
        </ActionBar>
      }
    >
      <NoticeList query={query} isEditable />
    </Screen>
  );
}
