import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildMonthOptions, formatDate } from '../../shared/format';
import { OptionSheet, SectionHeader } from '../../shared/ui';

const ALL_MONTHS = 'all';

/** A list's heading that names the selected month. `value` is undefined for all months. */
export function MonthFilter({ value, today, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const allMonthsLabel = t('invoices.admin.allMonths');
  return (
    <>
      <SectionHeader
        title={value ? formatDate(value, 'monthWithYear') : allMonthsLabel}
        action={{ label: t('invoices.admin.chooseMonth'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <OptionSheet
          title={t('invoices.month')}
          options={[{ value: ALL_MONTHS, label: allMonthsLabel }, ...buildMonthOptions(today)]}
          value={value ?? ALL_MONTHS}
          onChange={(month) => onChange(month === ALL_MONTHS ? undefined : month)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
