import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildTextOptions, HALF_HOUR_TIMES } from '../../shared/format';
import {
  Button,
  CARD_PADDING,
  Column,
  FieldRow,
  Icon,
  ListRow,
  RowGroup,
  SegmentedControl,
  SelectField,
  Text,
} from '../../shared/ui';
import { formatOpeningHours, formatWeekday, WEEKDAYS } from './officeLabels';

const DEFAULT_HOURS = { opensAt: '08:00', closesAt: '20:00' };
const TIME_OPTIONS = buildTextOptions([...HALF_HOUR_TIMES, '24:00']);

function WeekdayEditor({ hours, onChange, onCopy }) {
  const { t } = useTranslation();
  const listLaterTimes = (time) => TIME_OPTIONS.filter(({ value }) => value > time);

  function changeOpening(opensAt) {
    const closesAt = hours.closesAt > opensAt ? hours.closesAt : listLaterTimes(opensAt)[0].value;
    onChange({ opensAt, closesAt });
  }

  return (
    <Column gap="md" style={styles.editor}>
      <SegmentedControl
        options={[
          { value: true, label: t('office.hours.open') },
          { value: false, label: t('office.hours.closed') },
        ]}
        value={Boolean(hours)}
        onChange={(isOpen) => onChange(isOpen ? (hours ?? DEFAULT_HOURS) : undefined)}
      />
      {hours && (
        <>
          <FieldRow>
            <SelectField
              isCompact
              label={t('office.hours.opensAt')}
              options={TIME_OPTIONS.slice(0, -1)}
              value={hours.opensAt}
              onChange={changeOpening}
            />
            <SelectField
              isCompact
              label={t('office.hours.closesAt')}
              options={listLaterTimes(hours.opensAt)}
              value={hours.closesAt}
              onChange={(closesAt) => onChange({ ...hours, closesAt })}
            />
          </FieldRow>
          <Button isCompact variant="tonal" label={t('office.hours.copy')} onPress={onCopy} />
        </>
      )}
    </Column>
  );
}

export function OpeningHoursFields({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'openingHours' });
  const [expandedWeekday, setExpandedWeekday] = useState(null);
  const week = WEEKDAYS.map((weekday) => field.value.find((hours) => hours.weekday === weekday));

  function changeWeek(nextWeek) {
    field.onChange(
      nextWeek.flatMap((hours, weekday) =>
        hours ? [{ weekday, opensAt: hours.opensAt, closesAt: hours.closesAt }] : [],
      ),
    );
  }

  function renderWeekday(hours, weekday) {
    const isExpanded = weekday === expandedWeekday;
    return (
      <Column key={weekday}>
        <ListRow
          aria-expanded={isExpanded}
          title={formatWeekday(weekday)}
          value={hours && formatOpeningHours(hours)}
          badge={!hours && { label: t('office.hours.closed') }}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setExpandedWeekday(isExpanded ? null : weekday)}
        />
        {isExpanded && (
          <WeekdayEditor
            hours={hours}
            onChange={(nextHours) =>
              changeWeek(week.map((other, index) => (index === weekday ? nextHours : other)))
            }
            onCopy={() => changeWeek(week.map((other) => other && hours))}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      <RowGroup>{week.map(renderWeekday)}</RowGroup>
      <Text variant="secondary">{t('office.hours.hint')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
