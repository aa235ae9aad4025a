import { useTranslation } from 'react-i18next';
import { useGetNoticeQuery } from '../../features/notices/api';
import { NoticeForm } from '../../features/notices/NoticeForm';
import { RecordLoader } from '../../shared/ui';

/** Takes `noticeId` to edit a notice. */
export function NoticeFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const noticeId = route.params?.noticeId;
  const query = useGetNoticeQuery({ id: noticeId }, { skip: !noticeId });

  return (
    <RecordLoader query={query} title={t('notices.edit')} errorTitle={t('notices.form.error')}>
      {(notice) => <NoticeForm notice={notice} onSaved={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
