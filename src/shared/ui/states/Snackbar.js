import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useMountedSheets } from '../../state/sheets';
import { snackbarDismissed } from '../../state/snackbar';
import { createStyleHook, radius, spacing } from '../../theme';
import { FixedAreaFontScale } from '../../theme/fontScale';
import { useAnimation } from '../../theme/motion';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const VISIBLE_MS = 3500;

function SnackbarMessage({ snackbar: { message, isError }, style }) {
  const styles = useStyles();
  return (
    <Animated.View role="status" style={[styles.snackbar, style]}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="background" />
      <FixedAreaFontScale>
        <Text variant="bodyStrong" color="background" style={styles.message}>
          {message}
        </Text>
      </FixedAreaFontScale>
    </Animated.View>
  );
}

export function Snackbar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const snackbar = useSelector((state) => state.snackbar);
  const isCoveredBySheet = useMountedSheets().length > 0;
  const { bottom } = useSafeAreaInsets();
  const anchorY = useSelector((state) => state.snackbarAnchorY);
  const slideInAnimation = useAnimation('slideIn');

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeoutId = setTimeout(() => dispatch(snackbarDismissed()), VISIBLE_MS);
    return () => clearTimeout(timeoutId);
  }, [snackbar, dispatch]);

  if (!snackbar || isCoveredBySheet) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.frame,
        styles.aboveAnchor,
        anchorY === null ? { bottom } : { height: anchorY },
      ]}
    >
      <SnackbarMessage snackbar={snackbar} style={slideInAnimation} />
    </KeyboardStickyView>
  );
}

/** A Modal covers the root view, so the topmost sheet shows the message, clear of its buttons. */
export function SheetSnackbar({ sheetId }) {
  const styles = useStyles();
  const snackbar = useSelector((state) => state.snackbar);
  const isTopmost = useMountedSheets().at(-1)?.id === sheetId;
  const { top } = useSafeAreaInsets();
  if (!snackbar || !isTopmost) return null;
  return <SnackbarMessage snackbar={snackbar} style={[styles.frame, { top: top + spacing.sm }]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  aboveAnchor: { top: 0, justifyContent: 'flex-end', paddingBottom: spacing.md },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
}));
