import {
  formatCents,
  formatDay,
  formatDuration,
  formatShortDate,
  formatTimeRange,
  getDay,
  getTimeOfDay,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { isCancellationFree } from './reservationRules';

const STATE_TONES = { booked: 'green', changed: 'blue', cancelled: 'red', completed: 'neutral' };

export function buildReservationBadge({ state, seriesId }) {
  if (seriesId && state === 'booked') return { label: i18n.t('series.weekly'), tone: 'purple' };
  return { label: i18n.t(`reservations.states.${state}`), tone: STATE_TONES[state] };
}

/** "Today, 10:00–11:00". */
export function formatSchedule(interval, today) {
  return `${formatDay(interval.start, today)}, ${formatTimeRange(interval)}`;
}

/** "Free cancellation until 12:00 today" or "No free cancellation". */
export function formatCancellationTerms(reservation, now) {
  if (!isCancellationFree(reservation, now)) return i18n.t('reservations.noFreeCancellation');
  const deadline = reservation.freeCancellationUntil;
  const time = getTimeOfDay(deadline);
  return getDay(deadline) === getDay(now)
    ? i18n.t('reservations.details.freeUntilToday', { time })
    : i18n.t('reservations.details.freeUntil', { time, day: formatShortDate(deadline, now) });
}

/** "2 h from package", "R$ 90,00" or "2 h from package + R$ 90,00". */
export function formatCostTotal({ packageMinutes, priceCents }) {
  const price = formatCents(priceCents);
  if (packageMinutes === 0) return price;
  const hours = i18n.t('reservations.fromPackage', { duration: formatDuration(packageMinutes) });
  return priceCents === 0 ? hours : `${hours} + ${price}`;
}

/** Formats the cost of one reservation or quote that lasts `minutes`. */
export function formatCost({ packageId, priceCents }, minutes) {
  return formatCostTotal({ packageMinutes: packageId ? minutes : 0, priceCents });
}
