import { formatDayAndTime } from '../../shared/format';
import { Card, Column, IconCircle, Row, Text } from '../../shared/ui';
import { ENTRY_ICONS } from '../alerts/alertLabels';
import { CallBackButton } from './CallBackButton';

/** @param {{ message: import('../../shared/api').Schemas['MessageRead'] }} props */
export function MessageCard({ message, today }) {
  return (
    <Card>
      <Row>
        <IconCircle {...ENTRY_ICONS.message} />
        <Column isFlexible>
          <Text variant="bodyStrong">{message.from}</Text>
          <Text variant="secondary">{formatDayAndTime(message.createdAt, today)}</Text>
        </Column>
      </Row>
      <Text selectable>{message.body}</Text>
      {message.phone !== '' && <CallBackButton phone={message.phone} variant="tonal" isCompact />}
    </Card>
  );
}
