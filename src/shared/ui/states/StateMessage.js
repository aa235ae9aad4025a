import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { IconCircle } from '../display/IconCircle';
import { Text } from '../display/Text';

/** A centred empty, error or success state. `action` holds the props of its Button. */
export function StateMessage({ icon, tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} tone={tone} size={96} />
      <View style={styles.texts}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: 48,
  },
  texts: { alignSelf: 'stretch', gap: 6 },
});
