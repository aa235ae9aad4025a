import { buildTimestamp, NOW, TODAY } from './account';

export function buildInterval(startTime, endTime, day) {
  return { start: buildTimestamp(startTime, day), end: buildTimestamp(endTime, day) };
}

export const SLOT = { roomId: 'room-1', ...buildInterval('14:00', '15:00') };

export function buildRoom(values) {
  return {
    id: 'room-1',
    name: 'Ipê',
    type: 'meeting',
    capacity: 8,
    equipment: ['tv', 'projector'],
    hourlyPrice: 9000,
    packageEligible: true,
    active: true,
    takenSlots: [],
    ownSlots: [],
    ...values,
  };
}

export function buildAvailability(rooms = [buildRoom()]) {
  return {
    date: TODAY,
    opensAt: buildTimestamp('08:00'),
    closesAt: buildTimestamp('20:00'),
    rooms,
  };
}

export function buildReservation(values) {
  return {
    id: 'reservation-1',
    roomId: 'room-1',
    roomName: 'Ipê',
    roomType: 'meeting',
    memberId: 'member-1',
    seriesId: null,
    title: 'Contract review',
    ...buildInterval('14:00', '15:00'),
    state: 'booked',
    packageId: null,
    priceCents: 9000,
    isCostDue: false,
    freeCancellationUntil: buildTimestamp('12:00'),
    updatedAt: NOW,
    ...values,
  };
}

export function buildQuote(values) {
  return {
    minutes: 60,
    priceCents: 9000,
    packageId: null,
    packageTotalMinutes: null,
    packageRemainingMinutes: null,
    isCancellationFree: true,
    isLateChange: false,
    ...values,
  };
}
