import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { LinkButton } from '../controls/LinkButton';
import { Text } from '../display/Text';
import { Row } from './Stack';

/** `action` is { label, onPress }. */
export function SectionHeader({ title, action }) {
  return (
    <Row style={action ? styles.withAction : styles.withoutAction}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  withoutAction: { marginTop: spacing.xs },
  // The link's touch target overlaps the gaps, so both variants take the same height.
  withAction: { marginTop: -7, marginBottom: -11 },
  title: { flex: 1 },
});
