import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatTaxId } from '../../shared/format';
import { buildSaveArgs, discardEdits, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import { ConfirmedAction, FormField, FormScreen, Text } from '../../shared/ui';
import {
  useCreateCompanyMutation,
  useDeleteCompanyMutation,
  useUpdateCompanyMutation,
} from './api';
import { CompanyMembers } from './CompanyMembers';
import { TaxIdField } from './TaxIdField';

const LIMITS = inputLimits.CompanyCreate;

/**
 * Edits `company`, or creates one.
 * @param {{ company?: import('../../shared/api').Schemas['DirectoryCompanyRead'] }} props
 */
export function CompanyForm({ company, onDone }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    name: company?.name ?? '',
    taxId: formatTaxId(company?.taxId ?? ''),
  });
  const createMutation = useCreateCompanyMutation();
  const updateMutation = useUpdateCompanyMutation();
  const deleteMutation = useDeleteCompanyMutation();
  const save = useWrite(company ? updateMutation : createMutation, {
    form,
    successMessage: t('accounts.companies.saved'),
    onSuccess: onDone,
  });

  function closeAfterDeletion() {
    discardEdits(form);
    onDone();
  }

  return (
    <FormScreen
      title={company?.name ?? t('accounts.companies.add')}
      form={form}
      write={save}
      submitLabel={company && t('common.saveChanges')}
      onSubmit={(body) => save.submit(buildSaveArgs(company, body))}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        limits={LIMITS.name}
        autoCapitalize="words"
      />
      <TaxIdField control={form.control} label="CNPJ" limits={LIMITS.taxId} />
      {company && <CompanyMembers companyId={company.id} />}
      {company?.memberCount > 0 && (
        <Text variant="secondary">{t('accounts.companies.deleteBlocked')}</Text>
      )}
      {company?.memberCount === 0 && (
        <ConfirmedAction
          mutation={deleteMutation}
          args={{ id: company.id }}
          label={t('accounts.companies.delete')}
          title={t('accounts.companies.deleteTitle', { name: company.name })}
          consequence={t('accounts.companies.deleteConsequence')}
          successMessage={t('accounts.companies.deleted')}
          onSuccess={closeAfterDeletion}
        />
      )}
    </FormScreen>
  );
}
