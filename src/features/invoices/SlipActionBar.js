import { useTranslation } from 'react-i18next';
import { useShareDownloadMutation } from '../../shared/api/download';
import { useWrite } from '../../shared/hooks/useWrite';
import { ActionBar, WriteButton } from '../../shared/ui';

/**
 * Downloads the slip of `invoice` and opens the share sheet.
 * @param {{ invoice: import('../../shared/api').Schemas['InvoiceRead'] }} props
 */
export function SlipActionBar({ invoice }) {
  const { t } = useTranslation();
  const share = useWrite(useShareDownloadMutation());
  const error =
    share.error?.status === 404
      ? { ...share.error, message: t('invoices.slip.unavailable') }
      : share.error;
  return (
    <ActionBar write={{ error }}>
      <WriteButton
        write={share}
        icon="tray-arrow-down"
        label={t('invoices.slip.secondCopy')}
        onPress={() =>
          share.submit({ url: `/invoices/${invoice.id}/slip`, fileName: invoice.slip.fileName })
        }
      />
    </ActionBar>
  );
}
