import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column } from '../layout/Stack';

/** Fields in columns of equal width, or one below the other with large text. */
export function FieldRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="md" style={!isLargeText && styles.horizontal}>
      {Children.toArray(children).map((field) => (
        <Column key={field.key} isFlexible={!isLargeText}>
          {field}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
});
