import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/config/services';
import { formatCents } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { useShowSnackbar } from '../../shared/state/snackbar';
import { InlineBanner, ListRow, RowGroup, SectionHeader, Text } from '../../shared/ui';
import { formatDueDate, formatSlipNumber } from './invoiceLabels';
import { PixSheet } from './PixSheet';

function CopyRow(rowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.3}>
          {t('invoices.details.copy')}
        </Text>
      }
    />
  );
}

/** @param {{ invoice: import('../../shared/api').Schemas['InvoiceRead'] }} props */
export function PaymentOptions({ invoice }) {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const today = useOfficeToday();
  const [isPixSheetOpen, setIsPixSheetOpen] = useState(false);
  const { slip, slipBarcode, pixCode } = invoice;

  async function copyText(text, successMessage) {
    await clipboard.copyText(text);
    haptics.notifySuccess();
    showSnackbar(successMessage);
  }

  if (!slip && !pixCode) return null;
  return (
    <>
      <SectionHeader title={t('invoices.details.howToPay')} />
      {slip?.amountCents > invoice.totalCents && (
        <InlineBanner
          tone="orange"
          title={t('invoices.slip.withInterest', { amount: formatCents(slip.amountCents) })}
          message={slip.dueDate && formatDueDate(slip.dueDate, today)}
        />
      )}
      <RowGroup>
        {slip && (
          <CopyRow
            icon="barcode"
            tone="neutral"
            title={t('invoices.slip.number')}
            subtitle={formatSlipNumber(slipBarcode)}
            onPress={() => copyText(slipBarcode, t('invoices.slip.copied'))}
          />
        )}
        {pixCode && (
          <CopyRow
            icon="lightning-bolt-outline"
            tone="green"
            title={t('invoices.pix.title')}
            subtitle={t('invoices.pix.hint')}
            onPress={() => copyText(pixCode, t('invoices.pix.copied'))}
          />
        )}
        {pixCode && (
          <ListRow
            icon="qrcode"
            tone="green"
            title={t('invoices.pix.qrCode')}
            onPress={() => setIsPixSheetOpen(true)}
          />
        )}
      </RowGroup>
      <Text variant="secondary">{t('invoices.details.afterPayment')}</Text>
      {isPixSheetOpen && pixCode && (
        <PixSheet invoice={invoice} onClose={() => setIsPixSheetOpen(false)} />
      )}
    </>
  );
}
