const { setPushPermission } = require('../support/push');

module.exports = [
  {
    name: 'push-prompt',
    account: 'member',
    path: '/',
    beforeLoad: setPushPermission('undetermined'),
  },
  {
    name: 'push-prompt-admin',
    account: 'admin',
    path: '/',
    beforeLoad: setPushPermission('undetermined'),
  },
  {
    name: 'push-denied',
    account: 'member',
    path: '/alerts',
    beforeLoad: setPushPermission('denied'),
  },
];
