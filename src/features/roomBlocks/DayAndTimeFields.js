import { buildTextOptions, formatDay, HALF_HOUR_TIMES } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { DateField, FieldRow, SelectField } from '../../shared/ui';
import { findOpeningHours } from '../office/openingHours';
import { useOffice } from '../office/useOffice';

/** `value` is { day, time }. The times offered are within the day's opening hours, if it has any. */
export function DayAndTimeFields({ dayLabel, timeLabel, value, minDay, errorMessage, onChange }) {
  const today = useOfficeToday();
  const office = useOffice();
  const hours = office && findOpeningHours(office, value.day);
  const times = HALF_HOUR_TIMES.filter(
    (time) => !hours || (time >= hours.opensAt && time <= hours.closesAt),
  );
  return (
    <FieldRow>
      <DateField
        label={dayLabel}
        text={formatDay(value.day, today)}
        value={value.day}
        minDay={minDay ?? today}
        onChange={(day) => onChange({ ...value, day })}
      />
      <SelectField
        isCompact
        label={timeLabel}
        text={value.time}
        value={value.time}
        options={buildTextOptions(times)}
        errorMessage={errorMessage}
        onChange={(time) => onChange({ ...value, time })}
      />
    </FieldRow>
  );
}
