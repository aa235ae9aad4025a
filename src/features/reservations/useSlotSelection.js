import { useState } from 'react';
import {
  addMinutes,
  buildTimestamp,
  getDay,
  getTimeOfDay,
  getUtcOffset,
} from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import { useGetAvailabilityQuery } from '../rooms/api';
import { buildSlots, countFreeMinutes } from '../rooms/slots';
import { getDurationMinutes } from './reservationRules';

/** The room, day and times selected in a form, and the room's slots on that day. */
export function useSlotSelection({ initialSlot, memberId, reservationId }) {
  const now = useOfficeNow();
  const [choice, setChoice] = useState({
    roomId: initialSlot.roomId,
    day: getDay(initialSlot.start),
    startTime: getTimeOfDay(initialSlot.start),
    minutes: getDurationMinutes(initialSlot),
  });
  const availabilityQuery = useGetAvailabilityQuery({ date: choice.day, memberId });
  const availability = availabilityQuery.currentData;
  // The previous day's rooms stay on screen, without slots, while another day loads.
  const rooms = (availabilityQuery.data?.rooms ?? []).map((room) => ({
    ...room,
    slots: availability
      ? buildSlots({ availability, room, now, ignoredReservationId: reservationId })
      : [],
  }));
  const selectedRoom = rooms.find(({ id }) => id === choice.roomId);
  const slots = selectedRoom?.slots ?? [];
  const utcOffset = getUtcOffset(availability?.opensAt ?? initialSlot.start);
  const start = buildTimestamp(choice.day, choice.startTime, utcOffset);

  const updateChoice = (changes) => setChoice({ ...choice, ...changes });

  /** Keeps the duration, shortened if the room is not free that long. */
  function selectStartTime(startTime) {
    const freeMinutes = countFreeMinutes(slots, startTime);
    updateChoice({ startTime, minutes: Math.min(choice.minutes, freeMinutes) });
  }

  return {
    ...choice,
    start,
    end: addMinutes(start, choice.minutes),
    freeMinutes: countFreeMinutes(slots, choice.startTime),
    availabilityQuery,
    room: selectedRoom,
    rooms,
    slots,
    updateChoice,
    selectStartTime,
  };
}
