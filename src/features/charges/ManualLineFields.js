import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { useIsAdmin } from '../../shared/state/session';
import { FormField, MoneyField, SegmentedControl } from '../../shared/ui';

const LINE_TYPES = ['charge', 'credit'];
const AMOUNT_LIMITS = { ...inputLimits.ManualLine.amountCents, minimum: 1 };

/** The fields of the typed charge at `name` in the form. Only an admin can make it a credit. */
export function ManualLineFields({ control, name, labelSuggestions }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { value, onChange } = useController({ control, name: `${name}.type` }).field;
  return (
    <>
      {isAdmin && (
        <SegmentedControl
          options={LINE_TYPES.map((type) => ({ value: type, label: t(`charges.types.${type}`) }))}
          value={value}
          onChange={onChange}
        />
      )}
      <FormField
        control={control}
        name={`${name}.label`}
        label={t('charges.label')}
        limits={inputLimits.ManualLine.label}
      />
      {labelSuggestions}
      <MoneyField
        control={control}
        name={`${name}.amount`}
        label={t('charges.amount')}
        limits={AMOUNT_LIMITS}
      />
    </>
  );
}
