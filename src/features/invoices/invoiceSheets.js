// The confirmations of an admin's changes to an invoice's state. Each takes `invoice` and `onClose`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCents, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { ConfirmSheet, DateField, InlineBanner } from '../../shared/ui';
import { useRecordPaymentMutation, useReversePaymentMutation, useVoidInvoiceMutation } from './api';

function StateChangeSheet({ invoice, changeName, mutation, body, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const write = useWrite(mutation, {
    successMessage: t(`invoices.changes.${changeName}.done`),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t(`invoices.changes.${changeName}.title`)}
      subtitle={joinDetails(invoice.number, invoice.memberName, formatCents(invoice.totalCents))}
      write={write}
      confirmLabel={t(`invoices.changes.${changeName}.action`)}
      onConfirm={() => write.submit({ id: invoice.id, body })}
      onClose={onClose}
      {...sheetProps}
    />
  );
}

export function PaymentSheet(props) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const [paidOn, setPaidOn] = useState(today);
  const mutation = useRecordPaymentMutation();
  return (
    <StateChangeSheet
      {...props}
      changeName="payment"
      variant="primary"
      mutation={mutation}
      body={{ paidOn, expectedTotalCents: props.invoice.totalCents }}
    >
      <DateField
        label={t('invoices.changes.payment.date')}
        value={paidOn}
        maxDay={today}
        onChange={setPaidOn}
      />
    </StateChangeSheet>
  );
}

export function ReversalSheet(props) {
  const { t } = useTranslation();
  const mutation = useReversePaymentMutation();
  return (
    <StateChangeSheet {...props} changeName="reversal" mutation={mutation}>
      <InlineBanner
        tone="orange"
        icon="alert-outline"
        message={t('invoices.changes.reversal.consequence')}
      />
    </StateChangeSheet>
  );
}

export function VoidSheet(props) {
  const { t } = useTranslation();
  const mutation = useVoidInvoiceMutation();
  return (
    <StateChangeSheet
      {...props}
      changeName="void"
      mutation={mutation}
      dismissLabel={t('invoices.changes.void.dismiss')}
    >
      <InlineBanner
        tone="orange"
        icon="alert-outline"
        message={t('invoices.changes.void.consequence')}
      />
      {props.invoice.slip && (
        <InlineBanner
          tone="orange"
          icon="barcode"
          message={t('invoices.changes.void.slipConsequence')}
        />
      )}
    </StateChangeSheet>
  );
}
