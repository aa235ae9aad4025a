import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { snackbarDismissed } from '../../state/snackbar';
import { createStyleHook, radius, spacing } from '../../theme';
import { useAnimation } from '../../theme/motion';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const VISIBLE_MS = 3500;
// Clears the tab bar and a one-line ActionBar.
const BOTTOM_OFFSET = 88;

export function Snackbar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const snackbar = useSelector((state) => state.snackbar);
  const { bottom } = useSafeAreaInsets();
  const slideInAnimation = useAnimation('slideIn');

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeoutId = setTimeout(() => dispatch(snackbarDismissed()), VISIBLE_MS);
    return () => clearTimeout(timeoutId);
  }, [snackbar, dispatch]);

  if (!snackbar) return null;
  return (
    <Animated.View
      role="status"
      style={[styles.snackbar, { bottom: bottom + BOTTOM_OFFSET }, slideInAnimation]}
    >
      <Icon name={snackbar.isError ? 'alert-circle' : 'check-circle'} color="background" />
      <Text variant="bodyStrong" color="background" style={styles.message}>
        {snackbar.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
