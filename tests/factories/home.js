import { NOW } from './account';

export function buildHome(values) {
  return {
    now: NOW,
    hours: null,
    todayReservations: [],
    freeRoomCount: 3,
    extensionOffer: null,
    session: null,
    overdue: { invoiceCount: 0, totalCents: 0 },
    queueCounts: { openOrderCount: 0, pendingPrintJobCount: 0, readyPrintJobCount: 0 },
    latestAlerts: [],
    ...values,
  };
}
