import { useTranslation } from 'react-i18next';
import { FormField } from '../../shared/ui';

/** It has a text keyboard, because a CNPJ can contain letters. */
export function TaxIdField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="taxId"
      hint={t('accounts.taxIdHint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
