import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTaxId } from '../../shared/format';
import { useSearch } from '../../shared/hooks/useSearch';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  BottomSheet,
  Icon,
  ListRow,
  PickerField,
  QueryContent,
  RowGroup,
  SearchField,
  Text,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { useCreateCompanyMutation, useListCompaniesQuery } from './api';

function CompanySheet({ selectedCompany, onChange, onClose }) {
  const { t } = useTranslation();
  const { searchQuery: name, searchFieldProps } = useSearch();
  const query = useListCompaniesQuery({ q: name });
  const create = useWrite(useCreateCompanyMutation(), { onSuccess: selectCompany });

  function selectCompany(company) {
    onClose();
    onChange(company && { id: company.id, name: company.name, taxId: company.taxId });
  }

  function renderOption(company) {
    const isSelected = company?.id === selectedCompany?.id;
    return (
      <ListRow
        key={company?.id}
        role="radio"
        aria-checked={isSelected}
        title={company?.name ?? t('accounts.companyField.none')}
        subtitle={company && formatTaxId(company.taxId)}
        trailing={isSelected && <Icon name="check" color="primary" />}
        onPress={() => selectCompany(company)}
      />
    );
  }

  return (
    <BottomSheet title={t('accounts.company')} onClose={onClose}>
      <SearchField label={t('accounts.companyField.search')} {...searchFieldProps} />
      <QueryContent query={query} errorTitle={t('accounts.companies.error')} skeletonRowCount={2}>
        {({ items, nextCursor }) => (
          <>
            <RowGroup role="radiogroup" aria-label={t('accounts.company')}>
              {renderOption(null)}
              {items.map(renderOption)}
            </RowGroup>
            {Boolean(nextCursor) && (
              <Text variant="secondary">{t('accounts.companyField.more')}</Text>
            )}
            {name !== '' && items.every((company) => company.name !== name) && (
              <WriteButton
                write={create}
                variant="tonal"
                icon="plus"
                label={t('accounts.companyField.create', { name })}
                onPress={() => create.submit({ body: { name } })}
              />
            )}
            <WriteFeedback write={create} />
          </>
        )}
      </QueryContent>
    </BottomSheet>
  );
}

/** Picks or creates the company that is billed. The form holds the company, or null. */
export function CompanyField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'company' });
  return (
    <PickerField
      label={t('accounts.company')}
      text={field.value?.name ?? t('accounts.companyField.none')}
      hint={
        field.value ? t('accounts.companyField.companyPays') : t('accounts.companyField.memberPays')
      }
      renderSheet={(onClose) => (
        <CompanySheet selectedCompany={field.value} onChange={field.onChange} onClose={onClose} />
      )}
    />
  );
}
