import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCents } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import {
  ActionBar,
  DateField,
  DiscardGuard,
  Screen,
  ScrollBody,
  WriteButton,
} from '../../shared/ui';
import { convertValuesToLine } from '../charges/manualLines';
import { AddedLineFields } from './AddedLineFields';
import { getDefaultDueDate } from './dueDates';

function sumCents(lines) {
  return lines.reduce((totalCents, line) => totalCents + line.amountCents, 0);
}

/**
 * The screen that issues or edits an invoice. `form` has `lines` and `dueDate`, which is null for
 * the default. `statementLines` are the invoice's other lines, or undefined while they are unknown.
 * `onSubmit` receives `{ dueDate, lines }` and the total on screen.
 */
export function InvoiceForm({
  form,
  write,
  statementLines,
  leadingFields,
  submitLabel,
  onSubmit,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const dueDateField = useController({ control, name: 'dueDate' }).field;
  const dueDate = dueDateField.value ?? getDefaultDueDate(today);
  const lines = useWatch({ control, name: 'lines' }).map(convertValuesToLine);
  const totalCents = statementLines && sumCents([...statementLines, ...lines]);
  return (
    <Screen
      {...screenProps}
      footer={
        <ActionBar
          write={write}
          title={statementLines && formatCents(totalCents)}
          subtitle={t('invoices.form.total')}
        >
          <WriteButton
            write={write}
            label={submitLabel}
            disabled={!statementLines}
            onPress={form.handleSubmit(() => onSubmit({ dueDate, lines }, totalCents))}
          />
        </ActionBar>
      }
    >
      <ScrollBody>
        {leadingFields}
        <DateField label={t('invoices.dueDate')} value={dueDate} onChange={dueDateField.onChange} />
        <AddedLineFields control={control} />
        {children}
      </ScrollBody>
      <DiscardGuard hasUnsavedInput={isDirty && !write.isSuccess} />
    </Screen>
  );
}
