import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentMember, useIsAdmin } from '../../shared/state/session';
import { MIN_TOUCH_SIZE } from '../../shared/theme';
import { Avatar, IconButton, Row, Touchable } from '../../shared/ui';

/** The header actions of every tab of the staff console. */
export function StaffHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const isAdmin = useIsAdmin();
  return (
    <Row gap="xs">
      <IconButton
        isFilled
        icon="account-search-outline"
        label={t('staff.search')}
        onPress={() => navigation.navigate('MemberSearch')}
      />
      {isAdmin && (
        <IconButton
          isFilled
          icon="shield-crown-outline"
          label={t('staff.admin')}
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <Touchable aria-label={t('profile.title')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={member.name} size={MIN_TOUCH_SIZE} />
      </Touchable>
    </Row>
  );
}
