/** "00:00" to "23:30". */
export const HALF_HOUR_TIMES = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

/** Returns picker options whose labels are the `values` themselves. */
export function buildTextOptions(values) {
  return values.map((value) => ({ value, label: String(value) }));
}

/** Returns an option for each half hour before `closesAt`, and one for `selectedTime`. */
export function buildTimeOptions({ opensAt, closesAt }, selectedTime) {
  const times = new Set(HALF_HOUR_TIMES.filter((time) => time >= opensAt && time < closesAt));
  if (selectedTime) times.add(selectedTime);
  return buildTextOptions([...times].sort());
}
