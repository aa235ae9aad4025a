import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../features/auth/SignOutButton';
import { useCurrentMember } from '../../shared/state/session';
import { Avatar, ListRow, RowGroup, Screen, ScrollBody } from '../../shared/ui';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const openForm = () => navigation.navigate('ProfileForm');
  return (
    <Screen title={t('profile.title')}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={member.name} size={56} />}
            title={member.name}
            subtitle={member.email}
            onPress={openForm}
          />
          <ListRow
            icon="phone-outline"
            title={t('common.phone')}
            subtitle={member.phone || t('profile.addPhone')}
            onPress={openForm}
          />
        </RowGroup>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
