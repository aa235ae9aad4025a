import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';
import { Text } from './Text';

export function StatusBadge({ label, tone = 'neutral' }) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="badge" color={text} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
