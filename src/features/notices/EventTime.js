import { Column, Icon, Row, Text } from '../../shared/ui';
import { formatEventTime } from './noticeLabels';

export function EventTime({ eventAt, now }) {
  if (!eventAt) return null;
  return (
    <Row gap="sm">
      <Icon name="calendar-month-outline" size={18} color="primary" />
      <Column isFlexible>
        <Text variant="label" color="primary">
          {formatEventTime(eventAt, now)}
        </Text>
      </Column>
    </Row>
  );
}
