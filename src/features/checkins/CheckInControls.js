import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCooldown } from '../../shared/hooks/useCooldown';
import { useWrite } from '../../shared/hooks/useWrite';
import { Column, StatusBadge, Text, WriteFeedback } from '../../shared/ui';
import { CheckInToggle } from './CheckInToggle';
import { useToggleCheckInMutation } from './hooks';
import { formatSessionTimes } from './sessionLabels';
import { SessionTimer } from './SessionTimer';

// A double tap would otherwise check in and out, which bills 15 minutes.
const COOLDOWN_MS = 1000;

function ToggleAction({ isCheckedIn, isRefreshing, cooldown, onCheckedOut }) {
  const { t } = useTranslation();
  const write = useWrite(useToggleCheckInMutation(isCheckedIn), {
    successMessage: isCheckedIn ? t('checkins.checkOutSuccess') : t('checkins.checkInSuccess'),
    onSuccess: isCheckedIn ? onCheckedOut : undefined,
  });
  const action = isCheckedIn
    ? { icon: 'logout', label: t('checkins.checkOut') }
    : { icon: 'login', label: t('checkins.checkIn') };

  function submitToggle() {
    cooldown.start();
    write.submit({ body: {} });
  }

  return (
    <>
      <CheckInToggle
        {...(write.error?.isRetryable ? { icon: 'refresh', label: t('common.retry') } : action)}
        isLoading={write.isPending || (write.isSuccess && isRefreshing)}
        disabled={cooldown.isActive}
        onPress={submitToggle}
      />
      <WriteFeedback write={write} offlineMessage={t('checkins.offline')} />
    </>
  );
}

/**
 * The signed-in member's state, timer and toggle. `session` is the open session, or null.
 * @param {{ session: import('../../shared/api').Schemas['SessionRead'] | null }} props
 */
export function CheckInControls({ session, ...actionProps }) {
  const { t } = useTranslation();
  const cooldown = useCooldown(COOLDOWN_MS);
  return (
    <>
      <Column gap="sm" style={styles.status}>
        <StatusBadge
          tone={session ? 'green' : 'neutral'}
          label={session ? formatSessionTimes(session) : t('checkins.notCheckedIn')}
        />
        {session ? (
          <SessionTimer session={session} />
        ) : (
          <Text aria-hidden variant="display" color="textSecondary" isTabular>
            0:00:00
          </Text>
        )}
      </Column>
      {/* The key discards the error and Idempotency-Key of the previous state. */}
      <ToggleAction
        key={session?.id}
        isCheckedIn={Boolean(session)}
        cooldown={cooldown}
        {...actionProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center' },
});
