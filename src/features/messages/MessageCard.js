import { formatDayAndTime } from '../../shared/format';
import { Card, CardHeader, IconCircle, Text } from '../../shared/ui';
import { ENTRY_ICONS } from '../alerts/alertLabels';
import { CallBackButton } from './CallBackButton';

/** @param {{ message: import('../../shared/api').Schemas['MessageRead'] }} props */
export function MessageCard({ message, today }) {
  return (
    <Card>
      <CardHeader
        leading={<IconCircle {...ENTRY_ICONS.message} />}
        title={message.from}
        subtitle={formatDayAndTime(message.createdAt, today)}
      />
      <Text selectable>{message.body}</Text>
      {message.phone !== '' && <CallBackButton phone={message.phone} variant="tonal" isCompact />}
    </Card>
  );
}
