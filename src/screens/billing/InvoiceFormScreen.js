import { useTranslation } from 'react-i18next';
import { EditInvoiceForm } from '../../features/invoices/EditInvoiceForm';
import { InvoiceLoader } from '../../features/invoices/InvoiceLoader';
import { NewInvoiceForm } from '../../features/invoices/NewInvoiceForm';

/**
 * Takes `invoiceId` to edit an invoice. Without it, issues one for `month` to the target or a
 * picked member.
 */
export function InvoiceFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const invoiceId = route.params?.invoiceId;
  const openInvoice = (invoice) => navigation.popTo('Invoice', { invoiceId: invoice.id });
  if (!invoiceId) return <NewInvoiceForm onSaved={openInvoice} />;
  return (
    <InvoiceLoader invoiceId={invoiceId} title={t('invoices.form.editTitle')}>
      {(invoice) => <EditInvoiceForm invoice={invoice} onSaved={openInvoice} />}
    </InvoiceLoader>
  );
}
