import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildMonthOptions, getMonth } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { QueryContent, SectionHeader, SelectField, Text } from '../../shared/ui';
import { useMonthParam } from '../charges/useMonthParam';
import { MemberField } from '../members/MemberField';
import { useTargetMember } from '../members/useTargetMember';
import { useCreateInvoiceMutation, usePreviewInvoiceQuery } from './api';
import { InvoiceForm } from './InvoiceForm';
import { InvoiceLines } from './InvoiceLines';

export function NewInvoiceForm({ onSaved }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const targetMember = useTargetMember();
  const [month, setMonth] = useMonthParam(getMonth(today));
  const form = useForm({ defaultValues: { member: null, dueDate: null, lines: [] } });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const memberId = targetMember.memberId ?? selectedMember?.id;
  const previewQuery = usePreviewInvoiceQuery({ memberId, month }, { skip: !memberId });
  const save = useWrite(useCreateInvoiceMutation(), {
    successMessage: ({ number }) => t('invoices.form.created', { number }),
    onSuccess: onSaved,
  });

  function submitInvoice(values, totalCents) {
    const input = { ...values, memberId, month };
    return save.submit({ body: { ...input, expectedTotalCents: Math.max(0, totalCents) } }, input);
  }

  return (
    <InvoiceForm
      title={t('invoices.form.createTitle')}
      subtitle={targetMember.subtitle}
      form={form}
      write={save}
      statementLines={previewQuery.currentData?.lines}
      submitLabel={t('invoices.form.issue')}
      onSubmit={submitInvoice}
      leadingFields={
        <>
          {!targetMember.memberId && <MemberField control={form.control} />}
          <SelectField
            label={t('invoices.month')}
            options={buildMonthOptions(today)}
            value={month}
            onChange={setMonth}
          />
        </>
      }
    >
      {memberId && (
        <>
          <SectionHeader title={t('invoices.form.statementLines')} />
          <QueryContent query={previewQuery} errorTitle={t('statement.error')} skeletonRowCount={2}>
            {({ lines }) =>
              lines.length > 0 ? (
                <InvoiceLines lines={lines} />
              ) : (
                <Text color="textSecondary">{t('invoices.form.noStatementLines')}</Text>
              )
            }
          </QueryContent>
        </>
      )}
    </InvoiceForm>
  );
}
