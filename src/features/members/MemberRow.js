import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../shared/ui';

/** @param {{ member: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props */
export function MemberRow({ member, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={member.company?.name ?? member.email}
      badge={member.isCheckedIn && { label: t('members.checkedIn'), tone: 'green' }}
      {...rowProps}
    />
  );
}
