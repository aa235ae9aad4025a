import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildTimeOptions } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { Button, DateField, SelectField } from '../../shared/ui';
import { ALL_DAY_TIME } from './noticeLabels';

const EVENT_HOURS = { opensAt: '07:00', closesAt: '23:00' };

/** The optional `day` and `timeOfDay` of a notice's form. */
export function EventTimeFields({ control }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { field: day } = useController({ control, name: 'day' });
  const { field: timeOfDay } = useController({ control, name: 'timeOfDay' });
  return (
    <>
      <DateField
        label={t('notices.form.date')}
        placeholder={t('notices.form.noDate')}
        minDay={today}
        value={day.value}
        onChange={day.onChange}
      />
      {day.value !== null && (
        <>
          <SelectField
            isCompact
            label={t('notices.form.time')}
            options={[
              { value: ALL_DAY_TIME, label: t('notices.form.allDay') },
              ...buildTimeOptions(EVENT_HOURS, timeOfDay.value).filter(
                ({ value }) => value !== ALL_DAY_TIME,
              ),
            ]}
            value={timeOfDay.value}
            onChange={timeOfDay.onChange}
          />
          <Button
            isCompact
            variant="plain"
            label={t('notices.form.removeDate')}
            onPress={() => day.onChange(null)}
          />
        </>
      )}
    </>
  );
}
