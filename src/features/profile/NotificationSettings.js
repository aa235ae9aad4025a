import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../shared/api/apiError';
import { useWrite } from '../../shared/hooks/useWrite';
import { useIsOnline } from '../../shared/state/network';
import { useCurrentMember } from '../../shared/state/session';
import { useShowSnackbar } from '../../shared/state/snackbar';
import { RowGroup, SectionHeader, SwitchRow, WriteFeedback } from '../../shared/ui';
import { NotificationsOffBanner } from '../push/NotificationsOffBanner';
import { useUpdateProfileMutation } from './api';

const CATEGORIES = [
  'frontDesk',
  'notices',
  'bookingStart',
  'cancellationDeadline',
  'packageBalance',
];

/** Shows the new position while it saves, and returns to the stored one if saving fails. */
function NotificationSwitch({ category }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useShowSnackbar();
  const isEnabled = useCurrentMember().prefs[category];
  const [updateProfile, result] = useUpdateProfileMutation();
  const save = useWrite([updateProfile, result], {
    onError: (error) => showSnackbar(getErrorMessage(error), { isError: true }),
  });
  return (
    <SwitchRow
      title={t(`profile.notifications.${category}.title`)}
      subtitle={t(`profile.notifications.${category}.hint`)}
      value={save.isPending ? result.originalArgs.body.prefs[category] : isEnabled}
      disabled={!isOnline}
      onChange={(value) => save.submit({ body: { prefs: { [category]: value } } })}
    />
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.sections.notifications')} />
      <NotificationsOffBanner />
      <RowGroup>
        {CATEGORIES.map((category) => (
          <NotificationSwitch key={category} category={category} />
        ))}
      </RowGroup>
      <WriteFeedback offlineMessage={t('profile.notificationsOffline')} />
    </>
  );
}
