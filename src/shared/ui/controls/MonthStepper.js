import { useTranslation } from 'react-i18next';
import { formatDate, getNextMonth, getPreviousMonth } from '../../format';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Stack';
import { IconButton } from './IconButton';

/** `value`, `min` and `max` are YYYY-MM. */
export function MonthStepper({ value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        color="text"
        label={t('common.calendar.previousMonth')}
        disabled={Boolean(min) && value <= min}
        onPress={() => onChange(getPreviousMonth(value))}
      />
      <Column isFlexible>
        <Text variant="bodyStrong" align="center" aria-live="polite">
          {formatDate(value, 'monthWithYear')}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        color="text"
        label={t('common.calendar.nextMonth')}
        disabled={Boolean(max) && value >= max}
        onPress={() => onChange(getNextMonth(value))}
      />
    </Row>
  );
}
