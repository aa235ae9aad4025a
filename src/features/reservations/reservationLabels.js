import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatCents, formatDay, formatDuration, formatTimeRange } from '../../shared/format';
import { i18n } from '../../shared/i18n';

const STATE_TONES = { booked: 'green', changed: 'blue', cancelled: 'red', completed: 'neutral' };

export function buildReservationBadge({ state }) {
  return { label: i18n.t(`reservations.states.${state}`), tone: STATE_TONES[state] };
}

export function getDurationMinutes({ start, end }) {
  return differenceInMinutes(end, start);
}

/** "Today, 10:00–11:00". */
export function formatSchedule(interval, today) {
  return `${formatDay(interval.start, today)}, ${formatTimeRange(interval)}`;
}

/** "1 h from package" or "R$ 90,00". */
export function formatCost({ packageId, priceCents }, minutes) {
  if (!packageId) return formatCents(priceCents);
  return i18n.t('reservations.fromPackage', { duration: formatDuration(minutes) });
}
