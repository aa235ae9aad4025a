import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';

export function getDurationMinutes({ start, end }) {
  return differenceInMinutes(end, start);
}

export function isSameSlot(first, second) {
  return ['roomId', 'start', 'end'].every((name) => first[name] === second[name]);
}

export function isInProgress({ start, end }, now) {
  return !isAfter(start, now) && isAfter(end, now);
}

export function canChangeOrCancel({ state, start }, now) {
  return state !== 'cancelled' && isAfter(start, now);
}

export function isCancellationFree({ freeCancellationUntil }, now) {
  return freeCancellationUntil !== null && !isAfter(now, freeCancellationUntil);
}
