import { useDispatch } from 'react-redux';
import { loadPushPermission, usePushPermission } from '../../src/features/push/permission';
import { useServices } from '../../src/shared/config/services';
import { ChipGroup, SectionHeader } from '../../src/shared/ui';

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'undetermined', label: 'Undetermined' },
  { value: 'denied', label: 'Denied' },
];

export function PushPermissionSwitch({ onSwitch }) {
  const dispatch = useDispatch();
  const { push } = useServices();
  const permission = usePushPermission();

  async function setPermission(newPermission) {
    onSwitch();
    await push.setPermission(newPermission);
    if (newPermission !== 'granted') await push.unregister();
    dispatch(loadPushPermission());
  }

  return (
    <>
      <SectionHeader title="Notification permission" />
      <ChipGroup
        isWrapping
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={setPermission}
      />
    </>
  );
}
