import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, countDaysBetween, formatDate, formatLongDay } from '../../format';
import { createStyleHook, radius, spacing } from '../../theme';
import { useMaxCellFontScale } from '../../theme/fontScale';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const DAY_COUNT = 7;

/** Seven days: the week, counted from `today`, that holds `value`. */
export function DayPicker({ value, today, isDayDisabled, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxFontScale = useMaxCellFontScale();
  const firstOffset = Math.floor(countDaysBetween(today, value) / DAY_COUNT) * DAY_COUNT;
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, firstOffset + index));
  return (
    <View role="radiogroup" aria-label={t('common.calendar.title')} style={styles.week}>
      {days.map((day) => {
        const isSelected = day === value;
        const isDisabled = isDayDisabled(day);
        const textProps = {
          color: isSelected ? 'onPrimary' : undefined,
          maxFontSizeMultiplier: maxFontScale,
        };
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatLongDay(day, today)}
            disabled={isDisabled}
            onPress={() => onChange(day)}
            style={styles.target}
          >
            <View
              style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
            >
              <Text variant="caption" {...textProps}>
                {formatDate(day, 'shortWeekday')}
              </Text>
              <Text variant="header" {...textProps}>
                {formatDate(day, 'dayOfMonth')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  week: { flexDirection: 'row', marginHorizontal: -3 },
  target: { flex: 1, paddingHorizontal: 3 },
  day: {
    alignItems: 'center',
    paddingVertical: spacing.sm - 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
}));
