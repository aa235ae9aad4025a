import { BottomSheet, Text } from '../../shared/ui';
import { EventTime } from './EventTime';
import { formatNoticeSubtitle } from './noticeLabels';

/**
 * A notice in full. `children` are the actions of staff.
 * @param {{ notice: import('../../shared/api').Schemas['NoticeRead'] }} props
 */
export function NoticeSheet({ notice, now, onClose, children }) {
  return (
    <BottomSheet
      title={notice.title}
      subtitle={formatNoticeSubtitle(notice, now)}
      onClose={onClose}
    >
      <EventTime eventAt={notice.eventAt} now={now} />
      <Text selectable>{notice.body}</Text>
      {children}
    </BottomSheet>
  );
}
