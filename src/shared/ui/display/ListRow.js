import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useHasRowIcons } from '../../hooks/useHasRowIcons';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';

/**
 * A row of a card. Left: `icon` with `tone`, or `leading`. Right: `value`, `badge`
 * ({ label, tone }) and `trailing`; a pressable row with none of them shows a chevron.
 * With large text, `value` and `badge` move below the subtitle.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  badge,
  trailing,
  onPress,
  ...pressableProps
}) {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const hasRowIcons = useHasRowIcons();
  const summary = Boolean(value || badge) && (
    <View style={isLargeText ? styles.summaryBelow : styles.summaryBeside}>
      {Boolean(value) && (
        <Text variant="bodyStrong" align={isLargeText ? 'left' : 'right'} isTabular>
          {value}
        </Text>
      )}
      {badge && <StatusBadge {...badge} />}
    </View>
  );
  const content = (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {icon ? hasRowIcons && <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? 6 : 3}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {isLargeText && summary}
      </View>
      {!isLargeText && summary}
      {trailing}
      {onPress && !summary && trailing === undefined && <Icon name="chevron-right" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={onPress} {...pressableProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  narrowRow: { gap: spacing.sm },
  texts: { flex: 1 },
  summaryBeside: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
  summaryBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
