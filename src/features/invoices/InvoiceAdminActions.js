import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner, ListRow, RowGroup } from '../../shared/ui';
import { PaymentSheet, ReversalSheet, VoidSheet } from './invoiceSheets';
import { isPayable } from './invoiceLabels';

const SHEETS = { payment: PaymentSheet, reversal: ReversalSheet, void: VoidSheet };

/** @param {{ invoice: import('../../shared/api').Schemas['InvoiceRead'] }} props */
export function InvoiceAdminActions({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const Sheet = SHEETS[sheetName];
  const { memberId, memberName, month } = invoice;
  const params = { invoiceId: invoice.id };

  if (!memberId)
    return <InlineBanner tone="neutral" message={t('invoices.details.memberDeleted')} />;
  return (
    <>
      {isPayable(invoice) && (
        <RowGroup>
          <ListRow
            icon="check"
            tone="green"
            title={t('invoices.changes.payment.action')}
            onPress={() => setSheetName('payment')}
          />
          <ListRow
            icon="paperclip"
            tone="purple"
            title={invoice.slip ? t('invoices.slipForm.replace') : t('invoices.slipForm.attach')}
            onPress={() => navigation.navigate('SlipForm', params)}
          />
          <ListRow
            icon="pencil-outline"
            title={t('invoices.form.editTitle')}
            subtitle={t('invoices.form.editHint')}
            onPress={() => navigation.navigate('InvoiceForm', params)}
          />
          <ListRow
            icon="cancel"
            tone="red"
            title={t('invoices.changes.void.action')}
            onPress={() => setSheetName('void')}
          />
        </RowGroup>
      )}
      {invoice.state === 'paid' && (
        <RowGroup>
          <ListRow
            icon="undo-variant"
            tone="orange"
            title={t('invoices.changes.reversal.action')}
            onPress={() => setSheetName('reversal')}
          />
        </RowGroup>
      )}
      {invoice.state === 'void' && (
        <RowGroup>
          <ListRow
            icon="text-box-plus-outline"
            title={t('invoices.form.reissue')}
            onPress={() => navigation.navigate('InvoiceForm', { memberId, memberName, month })}
          />
        </RowGroup>
      )}
      {Sheet && <Sheet invoice={invoice} onClose={() => setSheetName(null)} />}
    </>
  );
}
