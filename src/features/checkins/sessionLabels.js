import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { min as getEarliestDate } from 'date-fns/min';
import {
  formatCents,
  formatDuration,
  formatLongDay,
  formatTimeRange,
  getTimeOfDay,
  joinDetails,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';

/** Returns the seconds from the check-in to `end`, or to the automatic close if that is earlier. */
function countElapsedSeconds({ inAt, autoCloseAt }, end) {
  return Math.max(0, differenceInSeconds(getEarliestDate([end, autoCloseAt]), inAt));
}

/** "1:07:12". */
export function formatTimer(session, now) {
  const seconds = countElapsedSeconds(session, now);
  const minutesAndSeconds = new Date(seconds * 1000).toISOString().slice(14, 19);
  return `${Math.floor(seconds / 3600)}:${minutesAndSeconds}`;
}

/** "1 h 07". */
export function formatElapsedTime(session, end) {
  return formatDuration(Math.floor(countElapsedSeconds(session, end) / 60));
}

/** "09:00–10:07", or "Checked in at 09:00" for an open session. */
export function formatSessionTimes({ inAt, outAt }) {
  return outAt
    ? formatTimeRange({ start: inAt, end: outAt })
    : i18n.t('checkins.checkedInAt', { time: getTimeOfDay(inAt) });
}

/** "Today, 12 January · 09:00–10:07". */
export function formatSessionSchedule(session, today) {
  return joinDetails(formatLongDay(session.inAt, today), formatSessionTimes(session));
}

/** "1 h from package · R$ 5,00 pay per use". */
export function formatSessionCost({ packageMinutes, payPerUseMinutes, priceCents }) {
  return joinDetails(
    packageMinutes > 0 &&
      i18n.t('checkins.cost.packageSummary', { duration: formatDuration(packageMinutes) }),
    payPerUseMinutes > 0 &&
      i18n.t('checkins.cost.payPerUseSummary', { price: formatCents(priceCents) }),
  );
}

export function buildSessionBadge({ outAt, isFlagged, isAutoClosed }) {
  if (!outAt) return { label: i18n.t('members.checkedIn'), tone: 'green' };
  if (isFlagged) return { label: i18n.t('checkins.states.flagged'), tone: 'orange' };
  return isAutoClosed ? { label: i18n.t('checkins.states.reviewed') } : undefined;
}
