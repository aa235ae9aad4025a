import { formatDuration, formatShortDate } from '../../shared/format';
import { i18n } from '../../shared/i18n';

export function isPackageUsable({ state }) {
  return state === 'active' || state === 'low';
}

/** "20 h package". */
export function formatPackageName({ totalMinutes }) {
  return i18n.t('packages.name', { duration: formatDuration(totalMinutes) });
}

/** "Valid until 31 Jan" or "Expired 30 Nov". */
export function formatValidity({ state, validUntil }, today) {
  const values = { date: formatShortDate(validUntil, today) };
  return state === 'expired'
    ? i18n.t('packages.expiredOn', values)
    : i18n.t('packages.validUntil', values);
}

export function buildPackageBadge({ state }) {
  if (state === 'active') return undefined;
  return {
    label: i18n.t(`packages.states.${state}`),
    tone: state === 'low' ? 'orange' : 'neutral',
  };
}
