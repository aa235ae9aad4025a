import { getWeekday } from '../../shared/format';
import { useOffice } from './useOffice';

/** Returns { opensAt, closesAt } of `day`, or undefined if the office is closed on it. */
export function findOpeningHours(office, day) {
  if (office.closedDates.includes(day)) return undefined;
  return office.openingHours.find((hours) => hours.weekday === getWeekday(day));
}

export function useIsClosedOn() {
  const office = useOffice();
  return (day) => Boolean(office) && !findOpeningHours(office, day);
}
