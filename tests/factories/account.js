export const TODAY = '2027-01-12';

export function buildTimestamp(timeOfDay, day = TODAY) {
  return `${day}T${timeOfDay}:00-03:00`;
}

export const NOW = buildTimestamp('09:41');

export function buildPage(items, values) {
  return { items, nextCursor: null, ...values };
}

export function buildMember(values) {
  return {
    id: 'member-1',
    email: 'ana@example.com',
    name: 'Ana Souza',
    phone: '',
    taxId: '',
    companyId: null,
    company: null,
    role: 'member',
    active: true,
    language: 'en',
    prefs: {
      frontDesk: true,
      notices: true,
      cancellationDeadline: true,
      reservationStart: true,
      packageBalance: true,
    },
    isInvitationPending: false,
    deletionRequested: false,
    createdAt: NOW,
    ...values,
  };
}

export const STAFF = buildMember({ id: 'staff-1', name: 'Rafael Santos', role: 'staff' });
export const ADMIN = buildMember({ id: 'admin-1', role: 'admin' });

export function buildOffice(values) {
  return {
    name: 'Mezanino Pinheiros',
    city: 'São Paulo',
    timeZone: 'America/Sao_Paulo',
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      opensAt: '08:00',
      closesAt: '20:00',
    })),
    closedDates: [],
    payPerUseHourlyPriceCents: 2000,
    monoPagePriceCents: 50,
    colorPagePriceCents: 150,
    pixKey: '',
    receptionPhone: '',
    helpUrl: '',
    privacyUrl: '',
    now: NOW,
    ...values,
  };
}
