import { useTranslation } from 'react-i18next';
import { MemberForm } from '../../features/accounts/MemberForm';
import { useGetMemberQuery } from '../../features/members/api';
import { RecordLoader } from '../../shared/ui';

/** Takes `memberId` to edit a member, or no parameter to invite one. */
export function MemberFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const id = route.params?.memberId;
  const query = useGetMemberQuery({ id }, { skip: !id });
  return (
    <RecordLoader
      query={query}
      title={t('accounts.roles.member')}
      errorTitle={t('accounts.form.error')}
    >
      {(member) => <MemberForm member={member} onSaved={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
