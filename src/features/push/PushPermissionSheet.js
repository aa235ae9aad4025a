import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsStaff } from '../../shared/state/session';
import { BottomSheet, Button, ListRow, RowGroup } from '../../shared/ui';
import { pushPromptAnswered, requestPushPermission, usePushPermission } from './permission';

const MEMBER_REASONS = [
  { name: 'frontDesk', icon: 'account-outline', tone: 'green' },
  { name: 'services', icon: 'calendar-clock-outline', tone: 'blue' },
  { name: 'notices', icon: 'bullhorn-outline', tone: 'orange' },
];

/** Gives the reason for notifications before the system's permission dialog appears. */
export function PushPermissionSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isMember = !useIsStaff();
  const permission = usePushPermission();
  const isAnswered = useSelector((state) => state.pushPrompt.isAnswered);
  const closeSheet = () => dispatch(pushPromptAnswered());

  function acceptPrompt() {
    closeSheet();
    dispatch(requestPushPermission());
  }

  if (permission !== 'undetermined' || isAnswered) return null;
  return (
    <BottomSheet
      title={t(isMember ? 'push.prompt.title' : 'push.prompt.staffTitle')}
      subtitle={t(isMember ? 'push.prompt.message' : 'push.prompt.staffMessage')}
      onClose={closeSheet}
    >
      {isMember && (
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
