import { NOW } from './account';

export function buildHome(values) {
  return { now: NOW, hours: null, todayReservations: [], freeRoomCount: 3, ...values };
}
