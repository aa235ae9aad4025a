import { buildTimestamp, NOW } from './account';

export function buildPackage(values) {
  return {
    id: 'package-1',
    memberId: 'member-1',
    memberName: 'Ana Souza',
    totalMinutes: 1200,
    usedMinutes: 1095,
    remainingMinutes: 105,
    priceCents: 58000,
    validUntil: '2027-01-31',
    state: 'low',
    createdAt: NOW,
    ...values,
  };
}

export function buildPackageUsage(values) {
  return {
    id: 'usage-1',
    packageId: 'package-1',
    kind: 'session',
    refId: 'session-1',
    minutes: 75,
    start: buildTimestamp('08:00'),
    end: buildTimestamp('09:07'),
    title: null,
    reservationState: null,
    roomName: null,
    roomType: null,
    ...values,
  };
}
