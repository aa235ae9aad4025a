import { useTranslation } from 'react-i18next';
import { useGetNoticeQuery } from '../../features/notices/api';
import { NoticeForm } from '../../features/notices/NoticeForm';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';

/** Takes `noticeId` to edit a notice. */
export function NoticeFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const noticeId = route.params?.noticeId;
  const query = useGetNoticeQuery({ id: noticeId }, { skip: !noticeId });

  if (!noticeId || query.currentData)
    return <NoticeForm notice={query.currentData} onSaved={() => navigation.goBack()} />;
  return (
    <Screen title={t('notices.edit')}>
      <ScrollBody>
        <QueryContent query={query} errorTitle={t('notices.form.error')} />
      </ScrollBody>
    </Screen>
  );
}
