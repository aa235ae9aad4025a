import { Children } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, Row } from '../layout/Stack';

/** Fields in columns of equal width, or one below the other with large text. */
export function FieldRow({ children }) {
  if (useIsLargeText()) return <Column gap="md">{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.toArray(children).map((field) => (
        <Column key={field.key} isFlexible>
          {field}
        </Column>
      ))}
    </Row>
  );
}
