import { Card, Column, IconCircle, Row, Text, Touchable } from '../../shared/ui';
import { UnreadDot } from '../alerts/UnreadDot';
import { EventTime } from './EventTime';
import { CATEGORY_ICONS, formatNoticeSubtitle } from './noticeLabels';

/** @param {{ notice: import('../../shared/api').Schemas['NoticeRead'] }} props */
export function NoticeCard({ notice, now, onPress }) {
  return (
    <Touchable onPress={() => onPress(notice)}>
      <Card>
        <Row>
          <IconCircle {...CATEGORY_ICONS[notice.category]} />
          <Column isFlexible>
            <Text variant="bodyStrong">{notice.title}</Text>
            <Text variant="secondary">{formatNoticeSubtitle(notice, now)}</Text>
          </Column>
          {notice.isUnread && <UnreadDot />}
        </Row>
        <Text numberOfLines={2}>{notice.body}</Text>
        <EventTime eventAt={notice.eventAt} now={now} />
      </Card>
    </Touchable>
  );
}
