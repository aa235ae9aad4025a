import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useIsOnline } from '../../shared/state/network';
import { createStyleHook, radius, spacing, useTheme } from '../../shared/theme';
import { Icon, Text, Touchable } from '../../shared/ui';

const MAX_DIAMETER = 250;
const DIAMETER_TO_WINDOW_HEIGHT = 0.29;

function getToggleColors({ colors, tones, headerGradient, dark }, isOnline) {
  if (!isOnline) return { gradient: [colors.border, colors.border], textColor: tones.neutral.text };
  // The dark header gradient has too little contrast with the rings around the button.
  const gradient = dark ? [colors.accent, colors.primary] : headerGradient;
  return { gradient, textColor: colors.onPrimary };
}

/** The large round button. It is disabled offline: a check-in or check-out is never queued. */
export function CheckInToggle({ icon, label, isLoading, disabled, onPress }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * DIAMETER_TO_WINDOW_HEIGHT);
  const { gradient, textColor } = getToggleColors(useTheme(), isOnline);
  return (
    <View style={[styles.outerRing, !isOnline && styles.offlineRing]}>
      {isOnline && <View style={styles.innerRing} />}
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={disabled || isLoading || !isOnline}
        onPress={() => onPress()}
        style={styles.target}
      >
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.circle, { width: diameter, height: diameter }]}
        >
          <View style={styles.icon}>
            {isLoading ? (
              <ActivityIndicator aria-hidden size="large" color={textColor} />
            ) : (
              <Icon name={icon} size={56} color={textColor} />
            )}
          </View>
          <Text variant="title" color={textColor} align="center">
            {label}
          </Text>
        </LinearGradient>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  outerRing: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  offlineRing: { backgroundColor: tones.neutral.fill },
  innerRing: {
    position: 'absolute',
    inset: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    opacity: 0.2,
  },
  target: { borderRadius: radius.pill },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.pill,
  },
  icon: { height: 60, justifyContent: 'center' },
}));
