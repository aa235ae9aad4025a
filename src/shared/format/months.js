// A month is YYYY-MM.
import { formatDate } from './dates';
import { addDays } from './officeTime';

const MONTH_OPTION_COUNT = 24;

export function getMonth(day) {
  return day.slice(0, 7);
}

export function getPreviousMonth(month) {
  return getMonth(addDays(`${month}-01`, -1));
}

export function getNextMonth(month) {
  return getMonth(addDays(`${month}-01`, 31));
}

/** Returns the recent months as options of a picker, newest first. */
export function buildMonthOptions(today) {
  const months = [getMonth(today)];
  while (months.length < MONTH_OPTION_COUNT) months.push(getPreviousMonth(months.at(-1)));
  return months.map((month) => ({ value: month, label: formatDate(month, 'monthWithYear') }));
}
