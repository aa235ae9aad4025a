import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents, formatDate, joinLines } from '../../shared/format';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { ListRow } from '../../shared/ui';
import { buildInvoiceBadge, formatPaymentStatus, STATE_ICONS } from './invoiceLabels';

/**
 * `showsMember` is for a list of several members' invoices.
 * @param {{ invoice: import('../../shared/api').Schemas['InvoiceListItemRead'] }} props
 */
export function InvoiceRow({ invoice, today, showsMember, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const reference = t('invoices.admin.reference', {
    number: invoice.number,
    month: formatDate(invoice.month, 'shortMonth'),
    year: invoice.month.slice(0, 4),
  });
  const status = formatPaymentStatus(invoice, today);
  const contentProps = showsMember
    ? { title: invoice.memberName, subtitle: joinLines(reference, status) }
    : {
        ...(!isNarrow && STATE_ICONS[invoice.state]),
        title: formatDate(invoice.month, 'monthWithYear'),
        subtitle: status,
      };
  return (
    <ListRow
      {...contentProps}
      value={formatCents(invoice.totalCents)}
      badge={buildInvoiceBadge(invoice)}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
      {...rowProps}
    />
  );
}
