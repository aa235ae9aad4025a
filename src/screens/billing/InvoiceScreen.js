import { useTranslation } from 'react-i18next';
import { useGetInvoiceQuery } from '../../features/invoices/api';
import { InvoiceAdminActions } from '../../features/invoices/InvoiceAdminActions';
import { InvoiceHeader } from '../../features/invoices/InvoiceHeader';
import { isPayable } from '../../features/invoices/invoiceLabels';
import { InvoiceLines } from '../../features/invoices/InvoiceLines';
import { NoSlipBanner } from '../../features/invoices/NoSlipBanner';
import { PayerDetails } from '../../features/invoices/PayerDetails';
import { PaymentOptions } from '../../features/invoices/PaymentOptions';
import { SlipActionBar } from '../../features/invoices/SlipActionBar';
import { useIsAdmin } from '../../shared/state/session';
import { InlineBanner, QueryContent, Screen, ScrollBody, SectionHeader } from '../../shared/ui';

export function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useGetInvoiceQuery({ id: route.params.invoiceId });
  const invoice = query.currentData;
  const noSlipBanner = !isAdmin && !invoice?.slip && <NoSlipBanner />;
  return (
    <Screen
      header={<InvoiceHeader invoice={invoice} />}
      query={query}
      footer={invoice?.slip && <SlipActionBar invoice={invoice} />}
    >
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('invoices.details.error')}>
          {() => (
            <>
              {invoice.state === 'void' && <InlineBanner message={t('invoices.details.voided')} />}
              {isAdmin && <InvoiceAdminActions invoice={invoice} />}
              <PaymentOptions invoice={invoice} />
              {isPayable(invoice) && noSlipBanner}
              <SectionHeader title={t('invoices.details.lines')} />
              <InvoiceLines lines={invoice.lines} />
              <PayerDetails invoice={invoice} />
              {!isPayable(invoice) && noSlipBanner}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
