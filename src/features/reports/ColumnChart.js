import { View } from 'react-native';
import { createStyleHook, spacing, useTheme } from '../../shared/theme';
import { Text } from '../../shared/ui';

const CHART_HEIGHT = 120;

const sumValues = (segments) => segments.reduce((sum, { value }) => sum + value, 0);

/** `columns` are { label, valueLabel, description, segments: [{ tone, value }] }, values ≥ 0. */
export function ColumnChart({ columns }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const maxTotal = Math.max(1, ...columns.map(({ segments }) => sumValues(segments)));
  return (
    <View style={styles.chart}>
      {columns.map(({ label, valueLabel, description, segments }) => (
        <View
          key={description}
          accessible
          role="img"
          aria-label={description}
          style={styles.column}
        >
          {Boolean(valueLabel) && (
            <Text variant="caption" align="center" allowFontScaling={false}>
              {valueLabel}
            </Text>
          )}
          <View style={styles.bar}>
            {segments.map(({ tone, value }) => (
              <View
                key={tone}
                style={{
                  height: (value / maxTotal) * CHART_HEIGHT,
                  backgroundColor: tones[tone].solid,
                }}
              />
            ))}
          </View>
          <Text variant="caption" align="center" allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '66%',
    minHeight: 3,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: colors.border,
  },
  label: { width: 40, height: 16 },
}));
