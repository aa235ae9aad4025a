import { useTranslation } from 'react-i18next';
import { formatCents, formatDate, formatShortDate } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { ConfirmSheet, ListRow, RowGroup, Text } from '../../shared/ui';
import { useCreateBillingRunMutation } from './api';

/** @param {{ preview: import('../../shared/api').Schemas['BillingPreviewRead'] }} props */
export function MonthCloseSheet({ month, dueDate, preview, onIssued, onClose }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const write = useWrite(useCreateBillingRunMutation(), {
    successMessage: ({ invoiceCount }) => t('invoices.close.done', { count: invoiceCount }),
    onSuccess: onIssued,
  });
  const input = { month, dueDate };
  return (
    <ConfirmSheet
      title={t('invoices.close.confirmTitle')}
      subtitle={formatDate(month, 'monthWithYear')}
      variant="primary"
      write={write}
      confirmLabel={t('invoices.close.confirm')}
      onConfirm={() =>
        write.submit({ body: { ...input, expectedTotalCents: preview.totalCents } }, input)
      }
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="receipt-text-outline"
          title={t('invoices.count', { count: preview.invoiceCount })}
          subtitle={t('invoices.labelledDueDate', { date: formatShortDate(dueDate, today) })}
          value={formatCents(preview.totalCents)}
        />
      </RowGroup>
      <Text color="textSecondary">
        {t('invoices.close.consequence')} {t('invoices.close.laterCharges')}
      </Text>
    </ConfirmSheet>
  );
}
