import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { InlineBanner, SectionHeader } from '../../shared/ui';
import { convertLineToValues } from '../charges/manualLines';
import { useUpdateInvoiceMutation } from './api';
import { InvoiceForm } from './InvoiceForm';
import { InvoiceLines } from './InvoiceLines';

/** @param {{ invoice: import('../../shared/api').Schemas['InvoiceRead'] }} props */
export function EditInvoiceForm({ invoice, onSaved }) {
  const { t } = useTranslation();
  const statementLines = invoice.lines.filter((line) => !line.isEditable);
  const form = useForm({
    defaultValues: {
      dueDate: invoice.dueDate,
      lines: invoice.lines.filter((line) => line.isEditable).map(convertLineToValues),
    },
  });
  const save = useWrite(useUpdateInvoiceMutation(), {
    successMessage: t('invoices.form.saved'),
    onSuccess: onSaved,
  });
  return (
    <InvoiceForm
      title={t('invoices.form.editTitle')}
      subtitle={joinDetails(invoice.number, invoice.memberName)}
      form={form}
      write={save}
      statementLines={statementLines}
      submitLabel={t('common.saveChanges')}
      onSubmit={(body) => save.submit({ id: invoice.id, body })}
      leadingFields={
        invoice.slip && (
          <InlineBanner tone="orange" icon="barcode" message={t('invoices.form.slipWarning')} />
        )
      }
    >
      {statementLines.length > 0 && (
        <>
          <SectionHeader title={t('invoices.form.statementLines')} />
          <InvoiceLines lines={statementLines} />
        </>
      )}
    </InvoiceForm>
  );
}
