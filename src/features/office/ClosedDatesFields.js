import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import {
  Button,
  CalendarSheet,
  DateTile,
  IconButton,
  ListRow,
  RowGroup,
  StateMessage,
  Text,
} from '../../shared/ui';

/** Lists only upcoming dates. Past ones stay in the value, because reports depend on them. */
export function ClosedDatesFields({ control }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { field } = useController({ control, name: 'closedDates' });
  const [isPicking, setIsPicking] = useState(false);
  const [lastAddedDay, setLastAddedDay] = useState();
  const upcomingDays = field.value.filter((day) => day >= today);
  const addAction = {
    variant: 'tonal',
    icon: 'plus',
    label: t('office.closedDates.add'),
    onPress: () => setIsPicking(true),
  };

  function addDay(day) {
    setLastAddedDay(day);
    field.onChange([...field.value, day].sort());
  }

  function renderDay(day) {
    const date = formatDate(day, 'longWithYear');
    return (
      <ListRow
        key={day}
        leading={<DateTile day={day} />}
        title={formatDate(day, 'weekday')}
        subtitle={date}
        trailing={
          <IconButton
            icon="close"
            label={t('office.closedDates.remove', { date })}
            onPress={() => field.onChange(field.value.filter((other) => other !== day))}
          />
        }
      />
    );
  }

  return (
    <>
      {upcomingDays.length === 0 ? (
        <StateMessage
          icon="calendar-remove-outline"
          tone="orange"
          title={t('office.closedDates.none')}
          message={t('office.closedDates.emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <RowGroup>{upcomingDays.map(renderDay)}</RowGroup>
          <Button {...addAction} />
          <Text variant="secondary">{t('office.hours.hint')}</Text>
        </>
      )}
      {isPicking && (
        <CalendarSheet
          value={lastAddedDay}
          minDay={today}
          isDayDisabled={(day) => field.value.includes(day)}
          onChange={addDay}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
