import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import { Card, InlineBanner, WriteButton, WriteFeedback } from '../../shared/ui';
import { useResendInvitationMutation, useUpdateMemberMutation } from './api';

function PendingInvitationCard({ member }) {
  const { t } = useTranslation();
  const resend = useWrite(useResendInvitationMutation(), {
    successMessage: t('accounts.invitation.sent', { email: member.email }),
  });
  return (
    <Card>
      <InlineBanner
        tone="orange"
        icon="email-outline"
        title={t('accounts.invitation.pendingTitle')}
        message={t('accounts.invitation.pendingMessage')}
      />
      <WriteButton
        write={resend}
        variant="tonal"
        label={t('accounts.invitation.resend')}
        onPress={() => resend.submit({ id: member.id })}
      />
      <WriteFeedback write={resend} />
    </Card>
  );
}

/** What needs the admin's attention on an account, with the action that resolves it. */
export function AccountStatus({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reactivate = useWrite(useUpdateMemberMutation(), {
    successMessage: t('accounts.reactivation.done'),
  });
  return (
    <>
      {member.deletionRequested && (
        <InlineBanner
          tone="red"
          title={t('accounts.deletionRequested')}
          onPress={() => navigation.navigate('MemberDeletion', { memberId: member.id })}
        />
      )}
      {member.active && member.isInvitationPending && <PendingInvitationCard member={member} />}
      {!member.active && (
        <Card>
          <InlineBanner
            tone="neutral"
            icon="account-off-outline"
            title={t('accounts.reactivation.title')}
            message={t('accounts.reactivation.message')}
          />
          <WriteButton
            write={reactivate}
            variant="tonal"
            label={t('accounts.reactivation.action')}
            onPress={() => reactivate.submit({ id: member.id, body: { active: true } })}
          />
          <WriteFeedback write={reactivate} />
        </Card>
      )}
    </>
  );
}
