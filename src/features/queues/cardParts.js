import { Column, Row, StatusBadge, Text } from '../../shared/ui';

export function CardHeader({ leading, title, subtitle, badge }) {
  return (
    <Row>
      {leading}
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
      <StatusBadge {...badge} />
    </Row>
  );
}

export function QuotedNote({ note }) {
  return note ? <Text variant="secondary">“{note}”</Text> : null;
}
