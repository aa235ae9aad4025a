import { useTranslation } from 'react-i18next';
import { useReadOnOpen } from '../../shared/hooks/useReadOnOpen';
import { useOfficeNow } from '../../shared/state/clock';
import { QueryList } from '../../shared/ui';
import { useMarkNoticeReadMutation } from './api';
import { NoticeCard } from './NoticeCard';
import { NoticeSheet } from './NoticeSheet';

export function NoticeList({ query, header, isEditable }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  const { openedItem, openItem, closeItem } = useReadOnOpen(useMarkNoticeReadMutation(), {
    items: query.items,
    isUnread: (notice) => notice.isUnread,
  });
  return (
    <>
      <QueryList
        query={query}
        header={header}
        isCard={() => true}
        renderItem={(notice) => <NoticeCard notice={notice} now={now} onPress={openItem} />}
        empty={{
          icon: 'bullhorn-outline',
          title: t('notices.empty.title'),
          message: t('notices.empty.message'),
        }}
        errorTitle={t('notices.error')}
      />
      {openedItem && (
        <NoticeSheet notice={openedItem} now={now} isEditable={isEditable} onClose={closeItem} />
      )}
    </>
  );
}
