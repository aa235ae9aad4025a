const HOURS_PATTERN = /^\d+([.,]\d{1,2})?$/;

/** "20" or "7,5". Two decimals identify every whole minute, so parsing restores `minutes`. */
export function formatHours(minutes) {
  return String(Number((minutes / 60).toFixed(2))).replace('.', ',');
}

/** Returns the nearest whole minutes of typed hours, or null if `text` is not a number of hours. */
export function parseHoursToMinutes(text) {
  if (!HOURS_PATTERN.test(text.trim())) return null;
  return Math.round(Number(text.replace(',', '.')) * 60);
}
