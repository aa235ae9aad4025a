import { useTranslation } from 'react-i18next';
import { InvoiceLoader } from '../../features/invoices/InvoiceLoader';
import { SlipForm } from '../../features/invoices/SlipForm';

export function SlipFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  return (
    <InvoiceLoader invoiceId={invoiceId} title={t('invoices.slipForm.attach')}>
      {(invoice) => <SlipForm invoice={invoice} onSaved={() => navigation.goBack()} />}
    </InvoiceLoader>
  );
}
