const { getSheet, pressButton, selectTab } = require('../support/locators');
const { bookRoom, buildReservationPath } = require('../support/reservations');

const buildFormPath = async ({ createClient }) =>
  buildReservationPath(await createClient('member'), 'Ipê', '10:00', '11:00');

async function buildTargetMemberQuery({ createClient }) {
  const { member } = await createClient('member');
  return new URLSearchParams({ memberId: member.id, memberName: member.name });
}

function buildReservationActionScene(labelKey) {
  return {
    account: 'member',
    path: '/bookings',
    async prepare({ page, t }) {
      await pressButton(page, /Revisão de contrato/);
      await pressButton(getSheet(page), t(labelKey));
    },
  };
}

module.exports = [
  {
    name: 'rooms',
    account: 'member',
    path: '/rooms',
    queryPath: '/availability',
    emptyResponse: { opensAt: null, closesAt: null, rooms: [] },
  },
  {
    name: 'rooms-calendar',
    account: 'member',
    path: '/rooms',
    prepare: ({ page, t }) => pressButton(page, t('common.calendar.title')),
  },
  {
    name: 'rooms-for-member',
    account: 'staff',
    path: async (fixtures) => `/rooms?${await buildTargetMemberQuery(fixtures)}`,
  },
  {
    name: 'booking-form',
    account: 'member',
    path: buildFormPath,
    queryPath: '/reservations/quote',
  },
  {
    name: 'booking-form-start-time',
    account: 'member',
    path: buildFormPath,
    prepare: ({ page, t }) => pressButton(page, `${t('reservations.form.start')}: 10:00`),
  },
  {
    name: 'booking-form-room',
    account: 'member',
    path: buildFormPath,
    prepare: ({ page, t }) => pressButton(page, t('common.change')),
  },
  {
    name: 'booking-form-slot-taken',
    account: 'newMember',
    path: buildFormPath,
    async prepare({ page, t, createClient }) {
      await bookRoom(await createClient('member'), 'Ipê', '10:30', '11:00');
      await pressButton(page, t('reservations.form.confirm'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'booking-form-failed',
    account: 'member',
    path: buildFormPath,
    async prepare({ page, t, server }) {
      await server.setFault('server_error');
      await pressButton(page, t('reservations.form.confirm'));
      await page.getByRole('alert').first().waitFor();
    },
  },
  {
    name: 'bookings',
    account: 'member',
    path: '/bookings',
    queryPath: '/reservations',
  },
  { name: 'bookings-empty', account: 'newMember', path: '/bookings' },
  {
    name: 'bookings-past',
    account: 'member',
    path: '/bookings',
    prepare: ({ page, t }) => selectTab(page, t('reservations.periods.past')),
  },
  {
    name: 'booking-details',
    account: 'member',
    path: '/bookings',
    prepare: ({ page }) => pressButton(page, /Revisão de contrato/),
  },
  {
    name: 'booking-details-past',
    account: 'member',
    path: '/bookings?period=past',
    prepare: ({ page }) => pressButton(page, /Reunião de sócios/),
  },
  { name: 'booking-change', ...buildReservationActionScene('reservations.form.changeTitle') },
  { name: 'booking-cancel', ...buildReservationActionScene('reservations.cancel.action') },
  {
    name: 'booking-cancel-late',
    account: 'member',
    async path({ createClient }) {
      await bookRoom(await createClient('member'), 'Ipê', '10:00', '11:00');
      return '/bookings';
    },
    async prepare({ page, t }) {
      await pressButton(page, /Client meeting/);
      await pressButton(getSheet(page), t('reservations.cancel.action'));
    },
  },
  {
    name: 'booking-series',
    account: 'member',
    async path({ createClient }) {
      const client = await createClient('newMember');
      await bookRoom(client, 'Ipê', '18:00', '19:00', '2027-02-16');
      return buildReservationPath(client, 'Ipê', '18:00', '19:00', '2027-02-09');
    },
    async prepare({ page, t }) {
      await page.getByRole('switch', { name: t('series.repeat') }).click();
      await page.getByText(t('series.skipped'), { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'booking-series-cancel',
    account: 'member',
    async path({ server }) {
      await server.setClock('2027-01-15T08:00:00-03:00');
      return '/bookings';
    },
    async prepare({ page, t }) {
      await pressButton(page, /15 Comitê jurídico/);
      await pressButton(getSheet(page), t('reservations.cancel.action'));
      await selectTab(page, t('series.cancel.scopes.following'));
    },
  },
];
