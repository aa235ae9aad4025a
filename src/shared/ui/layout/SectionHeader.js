import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { LinkButton } from '../controls/LinkButton';
import { Text } from '../display/Text';
import { Row } from './Stack';

/** `action` is { label, onPress }. */
export function SectionHeader({ title, action }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && (
        <View style={styles.link}>
          <LinkButton {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  // The link's touch target overlaps the gaps, so that it adds no height to the header.
  link: { marginVertical: -11 },
  title: { flex: 1 },
});
