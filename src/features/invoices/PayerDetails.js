import { useTranslation } from 'react-i18next';
import { formatDate, formatTaxId } from '../../shared/format';
import { ListRow, RowGroup, SectionHeader, Text } from '../../shared/ui';

/** @param {{ invoice: import('../../shared/api').Schemas['InvoiceRead'] }} props */
export function PayerDetails({ invoice }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('invoices.details.billedTo')} />
      <RowGroup>
        <ListRow title={invoice.payerName} subtitle={formatTaxId(invoice.payerTaxId)} />
      </RowGroup>
      <Text variant="secondary">
        {t('invoices.details.issued', {
          issueDate: formatDate(invoice.issuedAt, 'longWithYear'),
          dueDate: formatDate(invoice.dueDate, 'longWithYear'),
        })}
      </Text>
    </>
  );
}
