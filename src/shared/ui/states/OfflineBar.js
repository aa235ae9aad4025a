import { useTranslation } from 'react-i18next';
import { formatDayAndTime, getDay, getTimeOfDay } from '../../format';
import { useOfficeTimestamp, useOfficeToday } from '../../state/clock';
import { useIsOnline } from '../../state/network';
import { createStyleHook, radius, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';

function LastUpdated({ updatedAtMs }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const timestamp = useOfficeTimestamp(updatedAtMs);
  const time =
    getDay(timestamp) === today ? getTimeOfDay(timestamp) : formatDayAndTime(timestamp, today);
  return (
    <Text variant="secondary" color="onOfflineBar">
      {t('common.offline.lastUpdated', { time })}
    </Text>
  );
}

/** `isInset` rounds the bar, for use under a GradientHeader. */
export function OfflineBar({ updatedAtMs, isInset }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      gap="sm"
      isWrapping
      style={[styles.bar, isInset && styles.inset]}
    >
      <Icon name="cloud-off-outline" size={18} color="onOfflineBar" />
      <Text variant="label" color="onOfflineBar">
        {t('common.offline.title')}
      </Text>
      {Boolean(updatedAtMs) && <LastUpdated updatedAtMs={updatedAtMs} />}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.offlineBar,
  },
  inset: { marginHorizontal: spacing.lg, marginTop: spacing.md, borderRadius: radius.control },
}));
