import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';
import { getDay, getTimeOfDay } from './officeTime';

// date-fns abbreviates "sábado" without its accent.
const localizeWeekday = (...args) => ptBR.localize.day(...args).replace('sab', 'sáb');
// In Brazil, only the first day of a month is an ordinal.
const localizeDayOfMonth = (day) => (day === 1 ? '1º' : String(day));
const LOCALES = {
  en: enGB,
  pt: {
    ...ptBR,
    localize: { ...ptBR.localize, day: localizeWeekday, ordinalNumber: localizeDayOfMonth },
  },
};
const RELATIVE_DAY_KEYS = {
  '-1': 'common.days.yesterday',
  0: 'common.days.today',
  1: 'common.days.tomorrow',
};

/** Formats a month, a day or a timestamp's day with a pattern from `common.datePatterns`. */
export function formatDate(dayOrTimestamp, patternName) {
  const pattern = i18n.t(`common.datePatterns.${patternName}`);
  const locale = LOCALES[i18n.language];
  const text = format(parseISO(getDay(dayOrTimestamp)), pattern, { locale });
  return text[0].toUpperCase() + text.slice(1);
}

export function countDaysBetween(firstDay, lastDay) {
  return differenceInCalendarDays(parseISO(getDay(lastDay)), parseISO(getDay(firstDay)));
}

function formatRelativeDay(day, today) {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, day)];
  return key && i18n.t(key);
}

function isSameYear(day, today) {
  return day.slice(0, 4) === today.slice(0, 4);
}

/** "15 Jan", or "15 Dec 2026" in another year. */
export function formatShortDate(day, today) {
  return formatDate(day, isSameYear(day, today) ? 'short' : 'shortWithYear');
}

/** "Today" or "15 Jan". */
export function formatDay(day, today) {
  return formatRelativeDay(day, today) ?? formatShortDate(day, today);
}

/** "Today, 12 January" or "Friday, 15 January". */
export function formatLongDay(day, today) {
  const dayName = formatRelativeDay(day, today) ?? formatDate(day, 'weekday');
  return `${dayName}, ${formatDate(day, isSameYear(day, today) ? 'long' : 'longWithYear')}`;
}

/** "Today" or "Friday, 15 January". */
export function formatDayHeading(day, today) {
  return formatRelativeDay(day, today) ?? formatLongDay(day, today);
}

export function formatTimeRange({ start, end }) {
  return `${getTimeOfDay(start)}–${getTimeOfDay(end)}`;
}

/** "Yesterday, 16:40". */
export function formatDayAndTime(timestamp, today) {
  return `${formatDay(timestamp, today)}, ${getTimeOfDay(timestamp)}`;
}

/** "Just now", "9 min ago", "09:12" or "Yesterday, 16:40". */
export function formatTimeAgo(timestamp, now) {
  const minutes = differenceInMinutes(now, timestamp);
  if (minutes < 1) return i18n.t('common.justNow');
  if (minutes < 60) return i18n.t('common.minutesAgo', { minutes });
  if (getDay(timestamp) === getDay(now)) return getTimeOfDay(timestamp);
  return formatDayAndTime(timestamp, now);
}

/** "30 min", "1 h" or "1 h 30", with no-break spaces. */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}\u00a0min`;
  if (minutes === 0) return `${hours}\u00a0h`;
  return `${hours}\u00a0h\u00a0${String(minutes).padStart(2, '0')}`;
}
