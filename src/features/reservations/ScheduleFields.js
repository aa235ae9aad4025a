import { useTranslation } from 'react-i18next';
import { addMinutes, buildTextOptions, formatDuration, getTimeOfDay } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { ChipGroup, DateField, FieldRow, Row, SelectField, Text } from '../../shared/ui';
import { useIsClosedOn } from '../office/openingHours';
import { buildDurationOptions, MAX_DURATION_MINUTES, SLOT_MINUTES } from '../rooms/slots';

export function ScheduleFields({ selection }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const isClosedOn = useIsClosedOn();
  const { start, minutes, freeMinutes, slots, updateChoice } = selection;
  const isDayLoaded = Boolean(selection.availabilityQuery.currentData);
  const getEndTime = (duration) => getTimeOfDay(addMinutes(start, duration));
  const selectDuration = (duration) => updateChoice({ minutes: duration });
  const startTimes = slots
    .filter((slot) => slot.state === 'free')
    .map((slot) => getTimeOfDay(slot.start));
  const durations = Array.from(
    { length: freeMinutes / SLOT_MINUTES },
    (_, index) => (index + 1) * SLOT_MINUTES,
  );

  return (
    <>
      <DateField
        label={t('common.date')}
        value={selection.day}
        minDay={today}
        isDayDisabled={isClosedOn}
        onChange={(day) => updateChoice({ day })}
      />
      <FieldRow>
        <SelectField
          isCompact
          label={t('reservations.form.start')}
          text={selection.startTime}
          value={selection.startTime}
          options={buildTextOptions(startTimes)}
          emptyMessage={
            isDayLoaded ? t('reservations.form.noFreeStart') : t('reservations.form.notLoaded')
          }
          onChange={selection.selectStartTime}
        />
        <SelectField
          isCompact
          label={t('reservations.form.end')}
          text={getEndTime(minutes)}
          value={minutes}
          options={durations.map((value) => ({ value, label: getEndTime(value) }))}
          emptyMessage={
            isDayLoaded ? t('reservations.form.noFreeEnd') : t('reservations.form.notLoaded')
          }
          onChange={selectDuration}
        />
      </FieldRow>
      {freeMinutes > 0 && (
        <Row gap="sm" isWrapping>
          <ChipGroup
            isWrapping
            label={t('reservations.form.duration')}
            value={minutes}
            options={buildDurationOptions(freeMinutes)}
            onChange={selectDuration}
          />
          <Text variant="secondary">
            {freeMinutes < MAX_DURATION_MINUTES
              ? t('reservations.form.freeUntil', { time: getEndTime(freeMinutes) })
              : t('reservations.form.maxDuration', { duration: formatDuration(freeMinutes) })}
          </Text>
        </Row>
      )}
      {slots.length > 0 && freeMinutes < minutes && (
        <Text variant="secondary" color="error">
          {t('reservations.form.notFree')}
        </Text>
      )}
    </>
  );
}
