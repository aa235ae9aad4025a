import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../format';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Stack';
import { IconButton } from './IconButton';

/** `value`, `min` and `max` are YYYY-MM. */
export function MonthStepper({ value, min, max, onChange }) {
  const { t } = useTranslation();
  const shiftMonth = (count) => onChange(format(addMonths(parseISO(value), count), 'yyyy-MM'));
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        color="text"
        label={t('common.calendar.previousMonth')}
        disabled={Boolean(min) && value <= min}
        onPress={() => shiftMonth(-1)}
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
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}
