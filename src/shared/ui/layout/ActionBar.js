import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../theme';
import { Text } from '../display/Text';
import { WriteFeedback } from '../states/WriteFeedback';
import { Row } from './Stack';

/**
 * A screen's footer, which stays above the keyboard: the feedback of `write`, an optional
 * summary (`title`, `subtitle`) and the main button.
 */
export function ActionBar({ write, offlineMessage, title, subtitle, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>
        <WriteFeedback write={write} offlineMessage={offlineMessage} />
        <Row isWrapping gap="sm">
          {Boolean(title) && (
            <View style={styles.summary}>
              <Text variant="section" isTabular>
                {title}
              </Text>
              <Text variant="secondary">{subtitle}</Text>
            </View>
          )}
          <View style={styles.action}>{children}</View>
        </Row>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: { flexGrow: 100, flexShrink: 1 },
  action: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
}));
