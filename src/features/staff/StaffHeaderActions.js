import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '../../shared/state/session';
import { MIN_TOUCH_SIZE } from '../../shared/theme';
import { Avatar, Touchable } from '../../shared/ui';

/** The header actions of every tab of the staff console. */
export function StaffHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  return (
    <Touchable aria-label={t('profile.title')} onPress={() => navigation.navigate('Profile')}>
      <Avatar name={member.name} size={MIN_TOUCH_SIZE} />
    </Touchable>
  );
}
