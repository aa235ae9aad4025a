import { formatCompactCents, joinDetails } from '../../shared/format';
import { i18n } from '../../shared/i18n';

export const ROOM_ICONS = {
  meeting: { icon: 'account-group-outline', tone: 'blue' },
  executive: { icon: 'briefcase-outline', tone: 'purple' },
};
export const STANDARD_EQUIPMENT = [
  'tv',
  'projector',
  'conferencing',
  'whiteboard',
  'desk',
  'phone',
];

/** Translates a standard item. Any other was typed by the admin, and is shown as it is. */
export function formatEquipment(item) {
  return STANDARD_EQUIPMENT.includes(item) ? i18n.t(`rooms.equipment.${item}`) : item;
}

export function formatRoomTitle({ name, type }) {
  return joinDetails(name, i18n.t(`rooms.types.${type}`));
}

/** "R$ 90 per hour". */
export function formatHourlyPrice({ hourlyPrice }) {
  return `${formatCompactCents(hourlyPrice)} ${i18n.t('rooms.perHour')}`;
}

export function formatRoomDetails({ capacity, equipment }) {
  return joinDetails(
    i18n.t('rooms.capacity', { count: capacity }),
    ...equipment.map(formatEquipment),
  );
}
