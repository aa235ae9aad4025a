import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction, ListRow, RowGroup, SectionHeader } from '../../shared/ui';
import { useUpdateMemberMutation } from './api';

/** @param {{ member: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props */
export function AccountActions({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMutation = useUpdateMemberMutation();
  return (
    <>
      <SectionHeader title={t('accounts.actions.title')} />
      <RowGroup>
        <ListRow
          icon="account-remove-outline"
          tone="red"
          title={t('accounts.actions.delete')}
          subtitle={t('accounts.actions.deleteHint')}
          onPress={() => navigation.navigate('MemberDeletion', { memberId: member.id })}
        />
      </RowGroup>
      {member.active && (
        <ConfirmedAction
          mutation={updateMutation}
          args={{ id: member.id, body: { active: false } }}
          label={t('accounts.deactivation.action')}
          title={t('accounts.deactivation.title', { name: member.name })}
          consequence={t('accounts.deactivation.consequence')}
          successMessage={t('accounts.deactivation.done')}
        />
      )}
    </>
  );
}
