import { addDays, formatDate } from '../../shared/format';
import { i18n } from '../../shared/i18n';

const REFERENCE_MONDAY = '2024-01-01';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const BRAZILIAN_TIME_ZONES = {
  'America/Sao_Paulo': 'brasilia',
  'America/Manaus': 'amazon',
  'America/Rio_Branco': 'acre',
  'America/Noronha': 'noronha',
};

/** A zone that was set with `create-office` and is not in the list is named after its city. */
export function formatTimeZone(timeZone) {
  const key = BRAZILIAN_TIME_ZONES[timeZone];
  return key ? i18n.t(`office.timeZones.${key}`) : timeZone.split('/').at(-1).replace(/_/g, ' ');
}

export function formatWeekday(weekday, patternName = 'weekday') {
  return formatDate(addDays(REFERENCE_MONDAY, weekday), patternName);
}

export function formatOpeningHours(hours) {
  return hours ? `${hours.opensAt}–${hours.closesAt}` : i18n.t('office.hours.closed');
}

/** One line per run of consecutive weekdays with the same hours: "Mon–Fri 08:00–20:00". */
export function formatOpeningWeek(openingHours) {
  const runs = [];
  for (const hours of openingHours) {
    const run = runs.at(-1);
    if (run?.last === hours.weekday - 1 && run.text === formatOpeningHours(hours)) run.last += 1;
    else runs.push({ first: hours.weekday, last: hours.weekday, text: formatOpeningHours(hours) });
  }
  const lines = runs.map(({ first, last, text }) => {
    const names = [...new Set([first, last])].map((day) => formatWeekday(day, 'shortWeekday'));
    return `${names.join('–')} ${text}`;
  });
  return lines.join('\n') || i18n.t('office.hours.closed');
}
