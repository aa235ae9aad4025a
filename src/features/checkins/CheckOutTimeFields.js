import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addMinutes,
  buildTimestamp,
  getDay,
  getTimeOfDay,
  getUtcOffset,
} from '../../shared/format';
import { FieldRow, SelectField } from '../../shared/ui';

const getDayAndHour = (timestamp) => timestamp.slice(0, 13);
const getMinute = (timestamp) => getTimeOfDay(timestamp).slice(3);

/** Returns `inAt`, then every whole minute up to `outAt`. */
function listCheckOutTimes({ inAt, outAt }) {
  const firstMinute = buildTimestamp(getDay(inAt), getTimeOfDay(inAt), getUtcOffset(inAt));
  const minuteCount = differenceInMinutes(outAt, firstMinute);
  const laterTimes = Array.from({ length: minuteCount }, (_, index) =>
    addMinutes(firstMinute, index + 1),
  );
  return [inAt, ...laterTimes];
}

/**
 * Picks a timestamp within a closed `session`, by hour and minute.
 * @param {{ session: import('../../shared/api').Schemas['SessionRead'] }} props
 */
export function CheckOutTimeFields({ session, value, onChange }) {
  const { t } = useTranslation();
  const times = useMemo(() => listCheckOutTimes(session), [session]);
  const timesInHour = times.filter((time) => getDayAndHour(time) === getDayAndHour(value));
  const hourStarts = times.filter((time, index) => index === 0 || getMinute(time) === '00');
  return (
    <FieldRow>
      <SelectField
        isCompact
        label={t('checkins.correction.hour')}
        options={hourStarts.map((time) => ({
          value: time,
          label: getTimeOfDay(time).slice(0, 2),
        }))}
        value={timesInHour[0]}
        onChange={onChange}
      />
      <SelectField
        isCompact
        label={t('checkins.correction.minute')}
        options={timesInHour.map((time) => ({ value: time, label: getMinute(time) }))}
        text={getMinute(value)}
        value={value}
        onChange={onChange}
      />
    </FieldRow>
  );
}
