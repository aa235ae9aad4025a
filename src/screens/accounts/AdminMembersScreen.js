import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../../features/accounts/AccountRow';
import { useMemberPages } from '../../features/members/api';
import { useSearch } from '../../shared/hooks/useSearch';
import {
  ActionBar,
  ChipGroup,
  LinkButton,
  QueryList,
  Screen,
  SearchField,
  WriteButton,
} from '../../shared/ui';

const FILTERS = {
  all: {},
  pending: { isInvitationPending: true, active: true },
  staff: { role: 'staff' },
  admin: { role: 'admin' },
  inactive: { active: false },
};

export function AdminMembersScreen({ navigation }) {
  const { t } = useTranslation();
  const { searchQuery, searchFieldProps, clearSearch } = useSearch();
  const [filterName, setFilterName] = useState('all');
  const query = useMemberPages({ q: searchQuery, ...FILTERS[filterName] });

  function clearFilters() {
    clearSearch();
    setFilterName('all');
  }

  return (
    <Screen
      title={t('accounts.members.title')}
      query={query}
      actions={
        <LinkButton
          label={t('accounts.import.action')}
          onPress={() => navigation.navigate('MemberImport')}
        />
      }
      toolbar={
        <>
          <SearchField label={t('members.searchPlaceholder')} {...searchFieldProps} />
          <ChipGroup
            label={t('common.filter')}
            options={Object.keys(FILTERS).map((value) => ({
              value,
              label: t(`accounts.filters.${value}`),
            }))}
            value={filterName}
            onChange={setFilterName}
          />
        </>
      }
      footer={
        <ActionBar>
          <WriteButton
            icon="account-plus-outline"
            label={t('accounts.members.invite')}
            onPress={() => navigation.navigate('MemberForm')}
          />
        </ActionBar>
      }
    >
      <QueryList
        key={filterName}
        query={query}
        renderItem={(member) => <AccountRow member={member} />}
        empty={{
          icon: 'account-search-outline',
          title: t('accounts.members.noMatch'),
          action: { variant: 'tonal', label: t('accounts.members.showAll'), onPress: clearFilters },
        }}
        errorTitle={t('members.error')}
      />
    </Screen>
  );
}
