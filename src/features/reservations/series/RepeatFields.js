import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../../shared/api';
import { addDays, buildTextOptions, formatShortDate } from '../../../shared/format';
import { useOfficeToday } from '../../../shared/state/clock';
import { RowGroup, SelectField, SwitchRow } from '../../../shared/ui';

const DEFAULT_WEEK_COUNT = 4;
const { minimum, maximum } = inputLimits.SeriesCreate.weekCount;
const WEEK_COUNTS = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);

/** `weekCount` is null for a reservation that does not repeat. */
export function RepeatFields({ firstDay, weekCount, onChange }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title={t('series.repeat')}
          value={weekCount !== null}
          onChange={(isOn) => onChange(isOn ? DEFAULT_WEEK_COUNT : null)}
        />
      </RowGroup>
      {weekCount !== null && (
        <SelectField
          isCompact
          label={t('series.weekCount')}
          text={t('series.weeksUntil', {
            weekCount,
            day: formatShortDate(addDays(firstDay, (weekCount - 1) * 7), today),
          })}
          value={weekCount}
          options={buildTextOptions(WEEK_COUNTS)}
          onChange={onChange}
        />
      )}
    </>
  );
}
