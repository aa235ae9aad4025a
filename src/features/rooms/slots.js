import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';
import { addDays, addMinutes, formatDuration, getDay, getTimeOfDay } from '../../shared/format';
import { findOpeningHours } from '../office/openingHours';

export const SLOT_MINUTES = 30;
export const DEFAULT_DURATION_MINUTES = 60;
export const MAX_DURATION_MINUTES = 480;
const SUGGESTED_DURATIONS = [30, 60, 120, 240];
const SEARCHED_DAY_COUNT = 31;

/** @typedef {{ start: string, state: 'free' | 'taken' | 'own' | 'past', reservationId?: string }} Slot */

/**
 * Divides a room's day into 30-minute slots. Those of `ignoredReservationId` count as free.
 * @returns {Slot[]}
 */
export function buildSlots({ availability, room, now, ignoredReservationId }) {
  const { opensAt, closesAt } = availability;
  const slotCount = opensAt ? differenceInMinutes(closesAt, opensAt) / SLOT_MINUTES : 0;
  const ownSlots = room.ownSlots.filter((slot) => slot.reservationId !== ignoredReservationId);
  return Array.from({ length: slotCount }, (_, index) => {
    const start = addMinutes(opensAt, index * SLOT_MINUTES);
    if (!isAfter(start, now)) return { start, state: 'past' };
    const interval = { start, end: addMinutes(start, SLOT_MINUTES) };
    const overlapsSlot = (other) => areIntervalsOverlapping(interval, other);
    const ownSlot = ownSlots.find(overlapsSlot);
    if (ownSlot) return { start, state: 'own', reservationId: ownSlot.reservationId };
    return { start, state: room.takenSlots.some(overlapsSlot) ? 'taken' : 'free' };
  });
}

/** True if another reservation or a room block holds one of `slots` within `interval`. */
export function hasConflict(slots, interval) {
  return markSelectedSlots(slots, interval).some(({ state }) => state === 'conflict');
}

/** Gives the slots within the interval the state 'selected' or 'conflict', for a form's Timeline. */
export function markSelectedSlots(slots, { start, end }) {
  return slots.map((slot) => {
    const isSelected = start <= slot.start && slot.start < end;
    const isOccupied = slot.state === 'taken' || slot.state === 'own';
    if (isOccupied) return { ...slot, state: isSelected ? 'conflict' : 'taken' };
    return isSelected ? { ...slot, state: 'selected' } : slot;
  });
}

/** Returns the duration of the leading `slots` whose state is one of `states`. */
export function countMinutesInStates(slots, states) {
  let slotCount = 0;
  while (states.includes(slots[slotCount]?.state)) slotCount += 1;
  return Math.min(slotCount * SLOT_MINUTES, MAX_DURATION_MINUTES);
}

/** Returns how long a reservation that starts at `startTime` (HH:mm) can last. */
export function countFreeMinutes(slots, startTime) {
  const firstIndex = slots.findIndex((slot) => getTimeOfDay(slot.start) === startTime);
  return firstIndex === -1 ? 0 : countMinutesInStates(slots.slice(firstIndex), ['free']);
}

export function buildDurationOptions(maxMinutes) {
  const durations = SUGGESTED_DURATIONS.filter((minutes) => minutes <= maxMinutes);
  return durations.map((value) => ({ value, label: formatDuration(value) }));
}

export function chooseDefaultEnd(slots, start) {
  const freeMinutes = countFreeMinutes(slots, getTimeOfDay(start));
  return addMinutes(start, Math.min(freeMinutes, DEFAULT_DURATION_MINUTES));
}

/** Returns today while it has a future slot, and else the next open day. */
export function findFirstBookableDay(office, now) {
  const today = getDay(now);
  if (!office) return today;
  const earliestEnd = addMinutes(now, SLOT_MINUTES);
  const days = Array.from({ length: SEARCHED_DAY_COUNT }, (_, index) => addDays(today, index));
  const hasFutureSlot = (day) => {
    const hours = findOpeningHours(office, day);
    return hours && earliestEnd < `${day}T${hours.closesAt}`;
  };
  return days.find(hasFutureSlot) ?? today;
}
