import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import { ConfirmSheet, InlineBanner, ListRow, RowGroup, SectionHeader } from '../../shared/ui';
import { useUpdateMemberMutation } from './api';

function DeactivationSheet({ member, onClose }) {
  const { t } = useTranslation();
  const write = useWrite(useUpdateMemberMutation(), {
    successMessage: t('accounts.deactivation.done'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('accounts.deactivation.title', { name: member.name })}
      write={write}
      confirmLabel={t('accounts.deactivation.action')}
      onConfirm={() => write.submit({ id: member.id, body: { active: false } })}
      onClose={onClose}
    >
      <InlineBanner
        tone="orange"
        icon="alert-outline"
        message={t('accounts.deactivation.consequence')}
      />
    </ConfirmSheet>
  );
}

/** @param {{ member: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props */
export function AccountActions({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SectionHeader title={t('accounts.actions.title')} />
      <RowGroup>
        {member.active && (
          <ListRow
            icon="account-off-outline"
            tone="orange"
            title={t('accounts.deactivation.action')}
            subtitle={t('accounts.deactivation.hint')}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <ListRow
          icon="account-remove-outline"
          tone="red"
          title={t('accounts.actions.delete')}
          subtitle={t('accounts.actions.deleteHint')}
          onPress={() => navigation.navigate('MemberDeletion', { memberId: member.id })}
        />
      </RowGroup>
      {isConfirming && <DeactivationSheet member={member} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
