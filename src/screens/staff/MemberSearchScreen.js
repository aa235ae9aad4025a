import { useTranslation } from 'react-i18next';
import { useMemberPages } from '../../features/members/api';
import { MemberRow } from '../../features/members/MemberRow';
import { useSearch } from '../../shared/hooks/useSearch';
import { QueryList, Screen, SearchField } from '../../shared/ui';

export function MemberSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { searchQuery, searchFieldProps } = useSearch();
  const query = useMemberPages({ q: searchQuery, role: 'member' });
  const emptyTexts = searchQuery
    ? { title: t('members.noMatch'), message: t('members.searchHint') }
    : { title: t('staff.noMembers.title'), message: t('staff.noMembers.message') };
  return (
    <Screen
      title={t('staff.members')}
      query={query}
      toolbar={
        <SearchField autoFocus label={t('members.searchPlaceholder')} {...searchFieldProps} />
      }
    >
      <QueryList
        query={query}
        renderItem={(member) => (
          <MemberRow
            member={member}
            {...(!member.active && { badge: { label: t('staff.member.deactivated') } })}
            onPress={() => navigation.navigate('Member', { memberId: member.id })}
          />
        )}
        empty={{ icon: 'account-search-outline', ...emptyTexts }}
        errorTitle={t('members.error')}
      />
    </Screen>
  );
}
