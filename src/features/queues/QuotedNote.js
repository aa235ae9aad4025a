import { Text } from '../../shared/ui';

export function QuotedNote({ note }) {
  return note ? <Text variant="secondary">“{note}”</Text> : null;
}
