const { checkInAt } = require('../support/checkins');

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
];
