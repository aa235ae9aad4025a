import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  Card,
  CardHeader,
  IconCircle,
  InlineBanner,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { useResendInvitationMutation, useUpdateMemberMutation } from './api';

function StatusCard({ write, args, label, icon, tone, title, message }) {
  return (
    <Card>
      <CardHeader
        leading={<IconCircle icon={icon} tone={tone} />}
        title={title}
        subtitle={message}
      />
      <WriteFeedback write={write} />
      <WriteButton write={write} variant="tonal" label={label} onPress={() => write.submit(args)} />
    </Card>
  );
}

/**
 * What needs the admin's attention on an account, with the action that resolves it.
 * @param {{ member: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props
 */
export function AccountStatus({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resend = useWrite(useResendInvitationMutation(), {
    successMessage: t('accounts.invitation.sent', { email: member.email }),
  });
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
      {member.active && member.isInvitationPending && (
        <StatusCard
          tone="orange"
          icon="email-outline"
          title={t('accounts.invitation.pendingTitle')}
          message={t('accounts.invitation.pendingMessage')}
          label={t('accounts.invitation.resend')}
          write={resend}
          args={{ id: member.id }}
        />
      )}
      {!member.active && (
        <StatusCard
          tone="neutral"
          icon="account-off-outline"
          title={t('accounts.reactivation.title')}
          message={t('accounts.reactivation.message')}
          label={t('accounts.reactivation.action')}
          write={reactivate}
          args={{ id: member.id, body: { active: true } }}
        />
      )}
    </>
  );
}
