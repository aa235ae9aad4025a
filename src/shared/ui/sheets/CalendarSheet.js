import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, formatDate, getMonth, getWeekday } from '../../format';
import { useOfficeToday } from '../../state/clock';
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { useMaxCellFontScale } from '../../theme/fontScale';
import { MonthStepper } from '../controls/MonthStepper';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';
import { BottomSheet } from './BottomSheet';

/** Returns six weeks from Sunday, so that the sheet keeps its height in every month. */
function buildWeeks(month) {
  const firstDay = `${month}-01`;
  const firstSunday = addDays(firstDay, -((getWeekday(firstDay) + 1) % 7));
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => addDays(firstSunday, weekIndex * 7 + dayIndex)),
  );
}

function DayCell({ day, isSelected, isToday, isDisabled, onPress }) {
  const styles = useStyles();
  const maxFontScale = useMaxCellFontScale();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(day, 'longWithYear')}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && styles.today,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {formatDate(day, 'dayOfMonth')}
      </Text>
    </Touchable>
  );
}

/** Picks an office day. The platform's pickers cannot disable single days, such as closed dates. */
export function CalendarSheet({ title, value, minDay, maxDay, isDayDisabled, onChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxFontScale = useMaxCellFontScale();
  const today = useOfficeToday();
  const [month, setMonth] = useState(getMonth(value || today));
  const weeks = buildWeeks(month);

  function selectDay(day) {
    onClose();
    onChange(day);
  }

  function renderDay(day) {
    if (!day.startsWith(month)) return <View key={day} style={styles.cell} />;
    const isOutOfRange = (minDay && day < minDay) || (maxDay && day > maxDay);
    return (
      <DayCell
        key={day}
        day={day}
        isSelected={day === value}
        isToday={day === today}
        isDisabled={Boolean(isOutOfRange || isDayDisabled?.(day))}
        onPress={() => selectDay(day)}
      />
    );
  }

  return (
    <BottomSheet title={title ?? t('common.calendar.title')} onClose={onClose}>
      <MonthStepper
        value={month}
        min={minDay && getMonth(minDay)}
        max={maxDay && getMonth(maxDay)}
        onChange={setMonth}
      />
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0].map((day) => (
            <Text
              key={day}
              variant="caption"
              align="center"
              maxFontSizeMultiplier={maxFontScale}
              style={styles.weekday}
            >
              {formatDate(day, 'shortWeekday')}
            </Text>
          ))}
        </View>
        {weeks.map((days) => (
          <View key={days[0]} style={styles.week}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.sm },
  cell: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
