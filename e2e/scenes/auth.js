const { ACCOUNTS } = require('../support/accounts');
const { findEmailedLink } = require('../support/emails');
const { fillField, pressButton } = require('../support/locators');

module.exports = [
  { name: 'sign-in', account: null, path: '/' },
  {
    name: 'sign-in-refused',
    account: null,
    path: '/',
    async prepare({ page, t }) {
      await fillField(page, t('common.email'), ACCOUNTS.member.email);
      await fillField(page, t('auth.password'), 'wrong password');
      await pressButton(page, t('auth.signIn'));
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'password-reset', account: null, path: '/reset' },
  {
    name: 'password-reset-sent',
    account: null,
    path: `/reset?email=${ACCOUNTS.member.email}`,
    async prepare({ page, t }) {
      await pressButton(page, t('auth.reset.send'));
      await page.getByText(t('auth.reset.sentTitle')).waitFor();
    },
  },
  {
    name: 'password-page',
    account: null,
    async path({ server }) {
      await server.client.post('/auth/reset', ACCOUNTS.member);
      return findEmailedLink(server);
    },
  },
];
