import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';
import { useGetInvoiceQuery } from './api';

/** Renders the screen `children(invoice)`, or a screen named `title` until the invoice loads. */
export function InvoiceLoader({ invoiceId, title, children }) {
  const { t } = useTranslation();
  const query = useGetInvoiceQuery({ id: invoiceId });
  if (query.currentData) return children(query.currentData);
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryContent query={query} errorTitle={t('invoices.details.error')} />
      </ScrollBody>
    </Screen>
  );
}
