const { checkInAt } = require('../support/checkins');
const { selectTab } = require('../support/locators');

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
];
