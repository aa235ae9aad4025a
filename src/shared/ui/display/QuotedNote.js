import { Text } from './Text';

export function QuotedNote({ note }) {
  return note ? <Text variant="secondary">“{note}”</Text> : null;
}
