import { useTranslation } from 'react-i18next';
import { formatCents, formatDate, joinDetails } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { useCurrentMember } from '../../shared/state/session';
import { Column, GradientHeader, StatusBadge, Text } from '../../shared/ui';
import { buildInvoiceBadge, formatDueDate, formatPaymentStatus } from './invoiceLabels';

/** @param {{ invoice?: import('../../shared/api').Schemas['InvoiceRead'] }} props */
export function InvoiceHeader({ invoice }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const currentMember = useCurrentMember();
  if (!invoice) return <GradientHeader title={t('invoices.details.title')} />;
  return (
    <GradientHeader
      title={t('invoices.numbered', { number: invoice.number })}
      actions={<StatusBadge {...buildInvoiceBadge(invoice)} />}
    >
      <Column>
        <Text variant="secondary" color="onHeader">
          {joinDetails(
            invoice.memberId !== currentMember.id && invoice.memberName,
            formatDate(invoice.month, 'monthWithYear'),
          )}
        </Text>
        <Text variant="figure" color="onHeader" isTabular>
          {formatCents(invoice.totalCents)}
        </Text>
        <Text variant="secondary" color="onHeader">
          {joinDetails(
            invoice.state === 'overdue' && formatDueDate(invoice.dueDate, today),
            formatPaymentStatus(invoice, today),
          )}
        </Text>
      </Column>
    </GradientHeader>
  );
}
