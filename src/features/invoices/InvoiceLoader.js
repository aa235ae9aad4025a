import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../shared/ui';
import { useGetInvoiceQuery } from './api';

/** Renders the screen `children(invoice)`, or a screen named `title` until the invoice loads. */
export function InvoiceLoader({ invoiceId, title, children }) {
  const { t } = useTranslation();
  const query = useGetInvoiceQuery({ id: invoiceId });
  return (
    <RecordLoader query={query} title={title} errorTitle={t('invoices.details.error')}>
      {children}
    </RecordLoader>
  );
}
