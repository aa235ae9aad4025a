import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownloadMutation } from '../../shared/api/download';
import { getMonth, getPreviousMonth } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { ConfirmSheet, MonthStepper } from '../../shared/ui';

export function ExportSheet({ initialMonth, onClose }) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useOfficeToday());
  const [month, setMonth] = useState(initialMonth ?? getPreviousMonth(currentMonth));
  const share = useWrite(useShareDownloadMutation(), { onSuccess: onClose });
  const fileName = t('invoices.export.fileName', { month });
  return (
    <ConfirmSheet
      title={t('invoices.export.title')}
      subtitle={t('invoices.export.message')}
      variant="primary"
      write={share}
      confirmLabel={t('invoices.export.action')}
      onConfirm={() => share.submit({ url: '/invoices/export', params: { month }, fileName })}
      // iOS cannot dismiss a Modal that is presenting the share sheet.
      onClose={() => !share.isPending && onClose()}
    >
      <MonthStepper value={month} max={currentMonth} onChange={setMonth} />
    </ConfirmSheet>
  );
}
