import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useServices } from '../../shared/config/services';
import { useCurrentMember } from '../../shared/state/session';
import { InlineBanner } from '../../shared/ui';
import { requestPushPermission, usePushPermission } from './permission';

export function NotificationsOffBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { links } = useServices();
  const { role } = useCurrentMember();
  const permission = usePushPermission();
  // The iOS settings have no notification switch until the app has asked once.
  const action = {
    undetermined: {
      label: t('push.banner.turnOn'),
      onPress: () => dispatch(requestPushPermission()),
    },
    denied: { label: t('push.banner.settings'), onPress: () => links.openSettings() },
  }[permission];

  if (!action) return null;
  return (
    <InlineBanner
      icon="bell-off-outline"
      title={t('push.banner.title')}
      message={t('push.banner.message', { context: role })}
      action={action}
    />
  );
}
