import { Card, CardHeader, IconCircle, Text, Touchable } from '../../shared/ui';
import { UnreadDot } from '../alerts/UnreadDot';
import { EventTime } from './EventTime';
import { NOTICE_ICONS, formatNoticeSubtitle } from './noticeLabels';

/** @param {{ notice: import('../../shared/api').Schemas['NoticeRead'] }} props */
export function NoticeCard({ notice, now, onPress }) {
  return (
    <Touchable onPress={() => onPress(notice)}>
      <Card>
        <CardHeader
          leading={<IconCircle {...NOTICE_ICONS[notice.category]} />}
          title={notice.title}
          subtitle={formatNoticeSubtitle(notice, now)}
          trailing={notice.isUnread && <UnreadDot />}
        />
        <Text numberOfLines={2}>{notice.body}</Text>
        <EventTime eventAt={notice.eventAt} now={now} />
      </Card>
    </Touchable>
  );
}
