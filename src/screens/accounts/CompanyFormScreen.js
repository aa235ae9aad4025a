import { useTranslation } from 'react-i18next';
import { useGetCompanyQuery } from '../../features/accounts/api';
import { CompanyForm } from '../../features/accounts/CompanyForm';
import { RecordLoader } from '../../shared/ui';

/** Takes `companyId` to edit a company, or no parameter to add one. */
export function CompanyFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const id = route.params?.companyId;
  const query = useGetCompanyQuery({ id }, { skip: !id });
  return (
    <RecordLoader
      query={query}
      title={t('accounts.company')}
      errorTitle={t('accounts.companies.formError')}
    >
      {(company) => <CompanyForm company={company} onDone={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
