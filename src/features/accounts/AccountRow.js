import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../members/MemberRow';

function buildBadge(member, t) {
  if (member.deletionRequested) return { label: t('accounts.badges.leaving'), tone: 'red' };
  if (!member.active) return { label: t('accounts.badges.inactive') };
  if (member.isInvitationPending) return { label: t('accounts.badges.pending'), tone: 'orange' };
  if (member.role === 'member') return undefined;
  return { label: t(`accounts.roles.${member.role}`), tone: 'blue' };
}

/**
 * A member with the state of their account. It opens the member's form.
 * @param {{ member: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props
 */
export function AccountRow({ member, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MemberRow
      member={member}
      badge={buildBadge(member, t)}
      onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
      {...rowProps}
    />
  );
}
