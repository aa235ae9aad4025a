import { useTranslation } from 'react-i18next';
import { useSnackbarWrite } from '../../shared/hooks/useSnackbarWrite';
import { useIsOnline } from '../../shared/state/network';
import { useCurrentMember } from '../../shared/state/session';
import { RowGroup, SectionHeader, SwitchRow, WriteFeedback } from '../../shared/ui';
import { NotificationsOffBanner } from '../push/NotificationsOffBanner';
import { useUpdateProfileMutation } from './api';

const CATEGORIES = [
  'frontDesk',
  'notices',
  'reservationStart',
  'cancellationDeadline',
  'packageBalance',
];

/** Shows the new position while it saves, and returns to the stored one if saving fails. */
function NotificationSwitch({ category }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isEnabled = useCurrentMember().prefs[category];
  const [updateProfile, result] = useUpdateProfileMutation();
  const save = useSnackbarWrite([updateProfile, result]);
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
      <WriteFeedback offlineMessage={t('profile.notificationsOffline')} />
      <RowGroup>
        {CATEGORIES.map((category) => (
          <NotificationSwitch key={category} category={category} />
        ))}
      </RowGroup>
    </>
  );
}
