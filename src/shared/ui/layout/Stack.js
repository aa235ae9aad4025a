import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** A vertical stack. `gap` is a key of `spacing`; `isFlexible` fills the parent's free space. */
export function Column({ gap, isFlexible, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

/** A horizontal stack. */
export function Row({ gap = 'md', align = 'center', justify, isWrapping, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
