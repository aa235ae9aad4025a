import { i18n } from '../../shared/i18n';

const STATE_TONES = { sent: 'blue', preparing: 'orange', delivered: 'green', cancelled: 'neutral' };

export function buildOrderBadge({ state }) {
  return { label: i18n.t(`orders.states.${state}`), tone: STATE_TONES[state] };
}

/** Returns null for a cancelled order, which is not charged. */
export function getBillableCents({ state, totalCents }) {
  return state === 'cancelled' ? null : totalCents;
}

/** "2 × Espresso, 1 × Guaraná". A line never breaks between a quantity and its item. */
export function formatOrderLines({ lines }, separator = ', ') {
  return lines.map(({ qty, name }) => `${qty}\u00a0×\u00a0${name}`).join(separator);
}
