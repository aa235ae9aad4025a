import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildTimeOptions, getDay, getTimeOfDay } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import { DateField, SelectField } from '../../shared/ui';
import { findOpeningHours, useIsClosedOn } from '../office/openingHours';
import { useOffice } from '../office/useOffice';

const WHOLE_DAY = { opensAt: '00:00', closesAt: '24:00' };

/** The `day` and `timeOfDay` of a visitor's form. A null `day` is today. */
export function VisitTimeFields({ control }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  const today = getDay(now);
  const office = useOffice();
  const isClosedOn = useIsClosedOn();
  const { field: day } = useController({ control, name: 'day' });
  const { field: timeOfDay, fieldState } = useController({
    control,
    name: 'timeOfDay',
    rules: { required: t('common.validation.required') },
  });
  const selectedDay = day.value ?? today;
  const openingHours = office && findOpeningHours(office, selectedDay);
  const timeOptions = buildTimeOptions(openingHours ?? WHOLE_DAY, timeOfDay.value).filter(
    ({ value }) => selectedDay > today || value >= getTimeOfDay(now) || value === timeOfDay.value,
  );
  return (
    <>
      <DateField
        label={t('common.date')}
        hint={isClosedOn(selectedDay) && t('visitors.form.closed')}
        minDay={today}
        value={selectedDay}
        onChange={day.onChange}
      />
      <SelectField
        isCompact
        label={t('visitors.form.time')}
        placeholder={t('visitors.form.chooseTime')}
        errorMessage={fieldState.error?.message}
        emptyMessage={t('rooms.noSlotsLeft')}
        options={timeOptions}
        value={timeOfDay.value}
        onChange={timeOfDay.onChange}
      />
    </>
  );
}
