import { useNavigation } from '@react-navigation/native';
import { formatCents, formatDate, joinDetails } from '../../shared/format';
import { ListRow } from '../../shared/ui';
import { buildInvoiceBadge, formatPaymentStatus, STATE_ICONS } from './invoiceLabels';

/** `showsMember` is for a list of several members' invoices. */
export function InvoiceRow({ invoice, today, showsMember }) {
  const navigation = useNavigation();
  const month = formatDate(invoice.month, 'monthWithYear');
  const status = formatPaymentStatus(invoice, today);
  const rowProps = showsMember
    ? { title: invoice.memberName, subtitle: `${joinDetails(invoice.number, month)}\n${status}` }
    : { ...STATE_ICONS[invoice.state], title: month, subtitle: status };
  return (
    <ListRow
      {...rowProps}
      value={formatCents(invoice.totalCents)}
      badge={buildInvoiceBadge(invoice)}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}
