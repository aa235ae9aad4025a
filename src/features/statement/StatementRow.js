import { useTranslation } from 'react-i18next';
import {
  addMinutes,
  formatCents,
  formatTimeRange,
  getTimeOfDay,
  joinDetails,
} from '../../shared/format';
import { ListRow } from '../../shared/ui';
import { CATEGORY_ICONS } from './categories';

/** A reservation is charged at its end. The time of a typed charge says nothing about the use. */
function formatChargeTime({ kind, category, quantity, occurredAt }) {
  if (kind === 'reservation')
    return formatTimeRange({ start: addMinutes(occurredAt, -quantity), end: occurredAt });
  return category === 'other' ? '' : getTimeOfDay(occurredAt);
}

/** @param {{ charge: import('../../shared/api').Schemas['ChargeRead'] }} props */
export function StatementRow({ charge }) {
  const { t } = useTranslation();
  const cost = charge.isCoveredByPackage
    ? { badge: { label: t('statement.coveredByPackage'), tone: 'green' } }
    : { value: formatCents(charge.amountCents) };
  return (
    <ListRow
      {...CATEGORY_ICONS[charge.category]}
      title={charge.label}
      subtitle={joinDetails(formatChargeTime(charge), charge.kindLabel)}
      {...cost}
    />
  );
}
