const { fillField, getButton, pressButton } = require('../support/locators');

module.exports = [
  { name: 'profile', account: 'member', path: '/profile' },
  { name: 'profile-admin', account: 'admin', path: '/profile' },
  { name: 'profile-offline', account: 'newMember', path: '/profile', state: 'offline' },
  {
    name: 'profile-end',
    account: 'member',
    path: '/profile',
    prepare: ({ page, t }) => getButton(page, t('auth.signOut.action')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'profile-theme',
    account: 'member',
    path: '/profile',
    prepare: ({ page, t }) => pressButton(page, new RegExp(`^${t('profile.theme.title')}`)),
  },
  { name: 'profile-form', account: 'member', path: '/profile/edit' },
  {
    name: 'profile-form-discard',
    account: 'member',
    path: '/profile/edit',
    async prepare({ page, t }) {
      await fillField(page, t('common.name'), 'Ana Souza Lima');
      await pressButton(page, t('common.back'));
    },
  },
  {
    name: 'profile-sign-out',
    account: 'member',
    path: '/profile',
    prepare: ({ page, t }) => pressButton(page, t('auth.signOut.action')),
  },
  { name: 'profile-password', account: 'member', path: '/profile/password' },
];
