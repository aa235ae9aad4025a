const { checkInAt } = require('../support/checkins');
const { pressButton, selectTab } = require('../support/locators');
const { createLowPackage } = require('../support/packages');

async function openHomeDuringReservation({ server }) {
  await server.setClock('2027-01-12T15:10:00-03:00');
  return '/';
}

module.exports = [
  { name: 'home', account: 'member', path: '/', queryPath: '/me/home' },
  { name: 'home-empty', account: 'newMember', path: '/' },
  {
    name: 'home-checked-in',
    account: 'member',
    async path(fixtures) {
      await checkInAt(fixtures, 'member', '08:34');
      return '/';
    },
  },
  {
    name: 'home-low-hours',
    account: 'newMember',
    async path(fixtures) {
      await createLowPackage(fixtures);
      return '/';
    },
  },
  {
    name: 'home-refresh-failed',
    account: 'member',
    path: '/',
    async prepare({ page, t }) {
      await page.route('**/me/home', (route) => route.abort());
      await selectTab(page, t('profile.title'));
      await selectTab(page, t('home.title'));
      await page.getByText(t('common.errors.stale')).waitFor();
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
];
