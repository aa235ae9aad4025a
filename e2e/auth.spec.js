const { ACCOUNTS } = require('./support/accounts');
const { findEmailedLink } = require('./support/emails');
const { expect, test } = require('./support/fixtures');
const {
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  selectTab,
  submitSignIn,
} = require('./support/locators');

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a member is still signed in after a restart without the server', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);
  await submitSignIn(page, ACCOUNTS.member);
  await expect.poll(() => readStorage(page)).toContain('todayReservations');
  await server.setFault('server_error');

  await page.reload();

  await expect(getVisibleText(page, 'Revisão de contrato')).toBeVisible();
});

test('a link that is opened while signed out opens after the sign-in', async ({ openApp }) => {
  const page = await openApp(null, '/bookings');

  await submitSignIn(page, ACCOUNTS.member);

  await expect(page.getByRole('heading', { name: 'My bookings' })).toBeVisible();
});

test('an expired sign-in returns to Sign-in with a message', async ({ openApp, server }) => {
  const beforeLoad = () => server.setClock('2027-06-01T09:00:00-03:00');

  const page = await openApp('member', '/', { beforeLoad });

  await expect(getVisibleText(page, 'Your sign-in has expired. Sign in again.')).toBeVisible();
});

test('signing out erases the stored lists', async ({ openApp }) => {
  const page = await openApp('member');
  await expect.poll(() => readStorage(page)).toContain('Revisão de contrato');
  await selectTab(page, 'Profile');

  await pressButton(page, 'Sign out');
  await pressButton(getSheet(page), 'Sign out');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Revisão|Ana Souza|accessToken/);
});

test('a member resets the password through the e-mailed link', async ({ openApp, server }) => {
  const password = 'uma senha bem nova';
  const page = await openApp(null);
  await fillField(page, 'E-mail', ACCOUNTS.member.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send link');

  const passwordPage = await openApp(null, await findEmailedLink(server));
  await fillField(passwordPage, 'New password', password);
  await pressButton(passwordPage, 'Save password');
  await expect(passwordPage.getByRole('heading')).toHaveText('Password saved');
  await pressButton(page, 'Back to sign-in');
  await submitSignIn(page, { ...ACCOUNTS.member, password });

  await expect(getVisibleText(page, 'Hello, Ana')).toBeVisible();
});

test('the dev menu switches account', async ({ openApp }) => {
  const page = await openApp('member');

  await pressButton(page, 'Dev menu');
  await pressButton(page, new RegExp(ACCOUNTS.newMember.email));

  await expect(getVisibleText(page, 'Hello, Bruno')).toBeVisible();
});
