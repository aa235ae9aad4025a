const { getSheet, pressButton, selectTab } = require('../support/locators');
const { bookRoom, buildReservationPath } = require('../support/reservations');

async function openHomeDuringReservation({ server }) {
  await server.setClock('2027-01-12T15:10:00-03:00');
  return '/';
}

async function releaseAwaitedSlot({ createClient }) {
  const owner = await createClient('newMember');
  const { id, roomId, start, end } = await bookRoom(owner, 'Ipê', '18:00', '19:00');
  await (await createClient('member')).post('/waitlist', { roomId, start, end });
  await owner.delete(`/reservations/${id}`);
  return '/bookings';
}

async function createCalendarLink({ createClient }) {
  await (await createClient('member')).put('/me/calendar-feed');
  return '/calendar';
}

module.exports = [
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
  { name: 'booking-extension-offer', account: 'member', path: openHomeDuringReservation },
  {
    name: 'booking-extension',
    account: 'member',
    path: openHomeDuringReservation,
    prepare: ({ page, t }) =>
      pressButton(page, new RegExp(t('reservations.extension.action', { time: '16:00' }))),
  },
  {
    name: 'waitlist-join',
    account: 'member',
    path: '/rooms',
    prepare: ({ page, t }) => pressButton(page, `Ipê, 11:00, ${t('rooms.slotStates.taken')}`),
  },
  {
    name: 'waitlist-entry',
    account: 'member',
    path: '/bookings',
    prepare: ({ page, t }) => pressButton(page, new RegExp(t('waitlist.waiting'))),
  },
  {
    name: 'waitlist-entry-free',
    account: 'member',
    path: releaseAwaitedSlot,
    prepare: ({ page, t }) => pressButton(page, new RegExp(t('waitlist.free'))),
  },
  { name: 'calendar-feed', account: 'member', path: '/calendar', queryPath: '/me/calendar-feed' },
  { name: 'calendar-feed-link', account: 'member', path: createCalendarLink },
  {
    name: 'calendar-feed-revoke',
    account: 'member',
    path: createCalendarLink,
    prepare: ({ page, t }) => pressButton(page, t('calendarFeed.revoke.action')),
  },
  {
    name: 'room-blocks',
    account: 'staff',
    path: '/room-blocks',
    queryPath: '/room-blocks',
    emptyResponse: { items: [], nextCursor: null },
  },
  {
    name: 'room-block-remove',
    account: 'staff',
    path: '/room-blocks',
    prepare: ({ page }) => pressButton(page, /Pintura/),
  },
  { name: 'room-block-form', account: 'staff', path: '/room-blocks/new' },
  {
    name: 'room-block-form-clash',
    account: 'staff',
    path: '/room-blocks/new',
    async prepare({ page, t }) {
      await pressButton(page, t('roomBlocks.form.submit'));
      await page.getByRole('alert').waitFor();
    },
  },
];
