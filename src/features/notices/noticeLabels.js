import { formatLongDay, formatShortDate, getTimeOfDay, joinDetails } from '../../shared/format';
import { i18n } from '../../shared/i18n';

/** The time of day of an `eventAt` that is only a date. */
export const ALL_DAY_TIME = '00:00';

export const NOTICE_ICONS = {
  notice: { icon: 'bullhorn-outline', tone: 'blue' },
  event: { icon: 'calendar-star', tone: 'pink' },
  lecture: { icon: 'microphone-outline', tone: 'purple' },
  course: { icon: 'school-outline', tone: 'green' },
  promotion: { icon: 'tag-outline', tone: 'orange' },
};

export function formatCategory(category) {
  return i18n.t(`notices.categories.${category}`);
}

export function formatNoticeSubtitle(notice, now) {
  const date = formatShortDate(notice.createdAt, now);
  return joinDetails(formatCategory(notice.category), i18n.t('notices.postedOn', { date }));
}

export function formatEventTime(eventAt, today) {
  const timeOfDay = getTimeOfDay(eventAt);
  return joinDetails(formatLongDay(eventAt, today), timeOfDay !== ALL_DAY_TIME && timeOfDay);
}
