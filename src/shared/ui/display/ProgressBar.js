import { View } from 'react-native';
import { createStyleHook, radius, useTheme } from '../../theme';

/** `fraction` is from 0 to 1. Without a `tone` the bar has the accent colour. */
export function ProgressBar({ fraction, tone, label }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const backgroundColor = tone ? tones[tone].solid : colors.accent;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.pill },
}));
