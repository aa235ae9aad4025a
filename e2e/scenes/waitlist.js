const { pressButton } = require('../support/locators');
const { bookRoom } = require('../support/reservations');

async function releaseWaitlistedSlot({ createClient }) {
  const owner = await createClient('newMember');
  const { id, roomId, start, end } = await bookRoom(owner, 'Ipê', '18:00', '19:00');
  await (await createClient('member')).post('/waitlist', { roomId, start, end });
  await owner.delete(`/reservations/${id}`);
  return '/bookings';
}

module.exports = [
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
    path: releaseWaitlistedSlot,
    prepare: ({ page, t }) => pressButton(page, new RegExp(t('waitlist.free'))),
  },
];
