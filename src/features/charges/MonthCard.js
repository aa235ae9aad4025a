import { StyleSheet } from 'react-native';
import { formatCents, getMonth } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { spacing } from '../../shared/theme';
import { Card, Column, MonthStepper, Text } from '../../shared/ui';

/** A month picker above that month's total. `totalCents` is undefined while it is unknown. */
export function MonthCard({ month, totalCents, onMonthChange, children }) {
  const currentMonth = getMonth(useOfficeToday());
  return (
    <Card>
      <Column style={styles.header}>
        <MonthStepper value={month} max={currentMonth} onChange={onMonthChange} />
        {totalCents !== undefined && (
          <Text variant="figure" align="center" isTabular style={styles.total}>
            {formatCents(totalCents)}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The stepper's touch targets overlap the card's padding.
  header: { margin: -spacing.sm },
  total: { marginBottom: spacing.sm },
});
