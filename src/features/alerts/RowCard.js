import { StyleSheet } from 'react-native';
import { CARD_PADDING, Column, RowGroup } from '../../shared/ui';

/** A card of one ListRow, with `children` below it and outside its touch target. */
export function RowCard({ row, children }) {
  return (
    <RowGroup>
      <Column>
        {row}
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
