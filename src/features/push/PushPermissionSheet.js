import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useCurrentMember } from '../../shared/state/session';
import { BottomSheet, Button, ListRow, RowGroup } from '../../shared/ui';
import { pushPromptAnswered, requestPushPermission, usePushPermission } from './permission';

// The server sends no push to role 'staff'.
const RECIPIENT_ROLES = ['member', 'admin'];
const MEMBER_REASONS = [
  { name: 'frontDesk', icon: 'account-outline', tone: 'green' },
  { name: 'services', icon: 'calendar-clock-outline', tone: 'blue' },
  { name: 'notices', icon: 'bullhorn-outline', tone: 'orange' },
];

/** Gives the reason for notifications before the system's permission dialog appears. */
export function PushPermissionSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { role } = useCurrentMember();
  const permission = usePushPermission();
  const isAnswered = useSelector((state) => state.pushPrompt.isAnswered);
  const closeSheet = () => dispatch(pushPromptAnswered());

  function acceptPrompt() {
    closeSheet();
    dispatch(requestPushPermission());
  }

  if (permission !== 'undetermined' || isAnswered || !RECIPIENT_ROLES.includes(role)) return null;
  return (
    <BottomSheet
      title={t('push.prompt.title', { context: role })}
      subtitle={t('push.prompt.message', { context: role })}
      onClose={closeSheet}
    >
      {role === 'member' && (
        <RowGroup>
          {MEMBER_REASONS.map(({ name, icon, tone }) => (
            <ListRow key={name} icon={icon} tone={tone} title={t(`push.prompt.reasons.${name}`)} />
          ))}
        </RowGroup>
      )}
      <Button icon="bell-ring-outline" label={t('push.prompt.accept')} onPress={acceptPrompt} />
      <Button variant="tonal" label={t('common.notNow')} onPress={closeSheet} />
    </BottomSheet>
  );
}
