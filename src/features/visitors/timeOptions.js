const TIMES_OF_DAY = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0')).flatMap(
  (hour) => [`${hour}:00`, `${hour}:30`],
);

/** Returns an option for each half hour of the given hours, and one for `selectedTime`. */
export function buildTimeOptions({ opensAt, closesAt }, selectedTime) {
  const times = new Set(TIMES_OF_DAY.filter((time) => time >= opensAt && time < closesAt));
  if (selectedTime) times.add(selectedTime);
  return [...times].sort().map((time) => ({ value: time, label: time }));
}
