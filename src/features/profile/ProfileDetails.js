import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../shared/hooks/useIsLargeText';
import { Avatar, ListRow, RowGroup } from '../../shared/ui';

/** @param {{ member: import('../../shared/api').Schemas['MemberRead'] }} props */
export function ProfileDetails({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const openForm = () => navigation.navigate('ProfileForm');
  return (
    <>
      <RowGroup>
        <ListRow
          leading={!isLargeText && <Avatar name={member.name} size={56} />}
          title={member.name}
          subtitle={member.email}
          onPress={openForm}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="cellphone"
          title={t('common.phone')}
          subtitle={member.phone || t('profile.addPhone')}
          onPress={openForm}
        />
        {(member.company || member.role === 'member') && (
          <ListRow
            icon="domain"
            title={member.company?.name ?? t('accounts.companyField.none')}
            subtitle={member.company ? t('profile.companyPays') : t('profile.memberPays')}
          />
        )}
        {member.role !== 'member' && (
          <ListRow
            icon="badge-account-outline"
            title={t(`accounts.roles.${member.role}`)}
            subtitle={t(`accounts.roleDescriptions.${member.role}`)}
          />
        )}
      </RowGroup>
    </>
  );
}
