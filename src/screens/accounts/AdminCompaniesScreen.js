import { useTranslation } from 'react-i18next';
import { useCompanyPages } from '../../features/accounts/api';
import { formatTaxId, joinLines } from '../../shared/format';
import { useSearch } from '../../shared/hooks/useSearch';
import { ActionBar, ListRow, QueryList, Screen, SearchField, WriteButton } from '../../shared/ui';

export function AdminCompaniesScreen({ navigation }) {
  const { t } = useTranslation();
  const { searchQuery, searchFieldProps, clearSearch } = useSearch();
  const query = useCompanyPages({ q: searchQuery });
  const emptyState = searchQuery
    ? {
        title: t('accounts.companies.noMatch'),
        action: { variant: 'tonal', label: t('common.clearSearch'), onPress: clearSearch },
      }
    : { title: t('accounts.companies.emptyTitle'), message: t('accounts.companies.emptyMessage') };

  return (
    <Screen
      title={t('accounts.companies.title')}
      query={query}
      toolbar={<SearchField label={t('accounts.companies.search')} {...searchFieldProps} />}
      footer={
        <ActionBar>
          <WriteButton
            icon="plus"
            label={t('accounts.companies.add')}
            onPress={() => navigation.navigate('CompanyForm')}
          />
        </ActionBar>
      }
    >
      <QueryList
        query={query}
        renderItem={(company) => (
          <ListRow
            icon="domain"
            title={company.name}
            subtitle={joinLines(
              t('accounts.companies.memberCount', { count: company.memberCount }),
              formatTaxId(company.taxId),
            )}
            onPress={() => navigation.navigate('CompanyForm', { companyId: company.id })}
          />
        )}
        empty={{ icon: 'domain', ...emptyState }}
        errorTitle={t('accounts.companies.error')}
      />
    </Screen>
  );
}
