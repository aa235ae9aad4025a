import { NOW } from './account';

export function buildOverview({ counts, ...values }) {
  return {
    now: NOW,
    consumptionCents: 1842000,
    overdue: { invoiceCount: 5, totalCents: 231000 },
    roomUsePercent: 64,
    presentCount: 23,
    flaggedSessionCount: 0,
    closingMonth: '2026-12',
    uninvoiced: { invoiceCount: 0, totalCents: 0 },
    jobs: { isStopped: false, lastRunAt: NOW },
    counts: {
      memberCount: 86,
      companyCount: 12,
      roomCount: 6,
      itemCount: 12,
      lowPackageCount: 4,
      deletionRequestCount: 0,
      missingSlipCount: 0,
      ...counts,
    },
    ...values,
  };
}

export function buildReport() {
  return {
    month: '2027-01',
    revenue: [
      {
        month: '2027-01',
        totalCents: 1842000,
        categories: [{ category: 'rooms', totalCents: 1842000 }],
      },
    ],
    occupancy: {
      percent: 40,
      rooms: [{ id: 'room-1', name: 'Ipê', bookedMinutes: 600, percent: 40 }],
      hours: [
        { hour: 13, percent: 20 },
        { hour: 14, percent: 60 },
      ],
    },
    companies: [{ id: null, name: null, totalCents: 1842000 }],
  };
}
