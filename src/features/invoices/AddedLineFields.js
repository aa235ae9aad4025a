import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { Button, Card } from '../../shared/ui';
import { ManualLineFields } from '../charges/ManualLineFields';
import { EMPTY_LINE_VALUES } from '../charges/manualLines';

/** The charges and credits that an admin types on an invoice: the form value `lines`. */
export function AddedLineFields({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <ManualLineFields control={control} name={`lines.${index}`} />
          <Button
            isCompact
            variant="plainDanger"
            icon="trash-can-outline"
            label={t('invoices.form.removeLine')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < inputLimits.InvoiceCreate.lines.maxItems && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('charges.adminTitle')}
          onPress={() => append(EMPTY_LINE_VALUES, { focusName: `lines.${fields.length}.label` })}
        />
      )}
    </>
  );
}
