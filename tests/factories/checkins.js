import { buildTimestamp, NOW } from './account';

export function buildOpenSession(values) {
  return {
    id: 'session-1',
    memberId: 'member-1',
    memberName: 'Ana Souza',
    inAt: buildTimestamp('08:34'),
    outAt: null,
    autoCloseAt: buildTimestamp('20:00'),
    hourlyPriceCents: 2000,
    minutes: null,
    packageMinutes: 0,
    payPerUseMinutes: 0,
    priceCents: 0,
    packageId: null,
    isConfirmed: false,
    isAutoClosed: false,
    isFlagged: false,
    ...values,
  };
}

export function buildSessionCost(values) {
  return { minutes: 75, packageMinutes: 60, payPerUseMinutes: 15, priceCents: 500, ...values };
}

export function buildClosedSession(values) {
  return buildOpenSession({ outAt: NOW, ...buildSessionCost(), ...values });
}

export function buildCheckInStatus({ session = null, ...values } = {}) {
  return {
    now: NOW,
    session,
    quote: session && buildSessionCost({ expiresAt: buildTimestamp('09:49') }),
    remainingPackageMinutes: 0,
    hourlyPriceCents: 2000,
    autoCloseAt: buildTimestamp('20:00'),
    ...values,
  };
}
