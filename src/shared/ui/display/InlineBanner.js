import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';
import { LinkButton } from '../controls/LinkButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from './Icon';
import { Text } from './Text';

// A link that would leave the texts less than this, times the font scale, wraps below them.
const MIN_TEXT_WIDTH = 130;

/**
 * A red banner is announced as an alert. `onPress` makes the whole banner a button;
 * `action` ({ label, onPress }) adds a link instead.
 */
export function InlineBanner({ tone = 'blue', icon, title, message, action, onPress }) {
  const { fill, text } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const isAlert = tone === 'red' && !onPress;
  const Container = onPress ? Touchable : View;

  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(title ?? message);
  }, [isAlert, title, message]);

  return (
    <Container
      role={isAlert ? 'alert' : undefined}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon
        name={icon ?? (tone === 'red' ? 'alert-circle-outline' : 'information-outline')}
        color={text}
      />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {Boolean(title) && (
            <Text variant="bodyStrong" color={text}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="secondary" color={text}>
              {message}
            </Text>
          )}
        </View>
        {action && <LinkButton {...action} isUnderlined color={text} />}
      </View>
      {onPress && <Icon name="chevron-right" color={text} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
});
