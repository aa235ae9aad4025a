// A timestamp is an ISO 8601 string with the office's UTC offset, and a day is YYYY-MM-DD.
// The office's date and time are read from the string, so the phone's time zone never applies.

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;

export function getDay(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns HH:mm. */
export function getTimeOfDay(timestamp) {
  return timestamp.slice(11, 16);
}

export function getUtcOffset(timestamp) {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

/** Returns 0 for Monday to 6 for Sunday, as the server numbers weekdays. */
export function getWeekday(day) {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function buildTimestamp(day, timeOfDay, utcOffset) {
  return `${day}T${timeOfDay}:00${utcOffset}`;
}

export function buildTimestampFromEpoch(epochMs, utcOffset) {
  const utcOffsetMs = -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  return new Date(epochMs + utcOffsetMs).toISOString().slice(0, 19) + utcOffset;
}

export function addMinutes(timestamp, minutes) {
  const epochMs = Date.parse(timestamp) + minutes * MS_PER_MINUTE;
  return buildTimestampFromEpoch(epochMs, getUtcOffset(timestamp));
}

export function addDays(day, dayCount) {
  return getDay(addMinutes(`${day}T00:00:00Z`, dayCount * MINUTES_PER_DAY));
}
