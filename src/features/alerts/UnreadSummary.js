import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnackbarWrite } from '../../shared/hooks/useSnackbarWrite';
import { useIsOnline } from '../../shared/state/network';
import { spacing } from '../../shared/theme';
import { LinkButton, Row, Text } from '../../shared/ui';

/** The number of unread items in a list. `markAllMutation` marks them all read. */
export function UnreadSummary({ count, markAllMutation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const markAll = useSnackbarWrite(markAllMutation);
  if (!count) return null;
  return (
    <Row justify="space-between" isWrapping style={styles.summary}>
      <Text variant="label" color="textSecondary">
        {t('alerts.unreadCount', { count })}
      </Text>
      <LinkButton
        label={t('alerts.markAllRead')}
        disabled={!isOnline || markAll.isPending}
        onPress={markAll.submit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overlaps the gaps around the row.
  summary: { marginVertical: -spacing.sm },
});
