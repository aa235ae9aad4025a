const { expect, test } = require('./support/fixtures');
const { pickMember } = require('./support/frontDesk');
const {
  fillField,
  getButton,
  getVisibleText,
  pickOption,
  pressButton,
  selectTab,
} = require('./support/locators');

/** Opens Home, and resolves with the page and its push token once the server has the token. */
async function openRegisteredDevice(openApp, accountName) {
  let registration;
  const page = await openApp(accountName, '/', {
    beforeLoad(newPage) {
      registration = newPage.waitForResponse('**/me/push-token');
    },
  });
  return { page, token: (await registration).request().postDataJSON().token };
}

test('acceptance check 9: call alert', async ({ openApp }) => {
  const { page: memberPage } = await openRegisteredDevice(openApp, 'newMember');
  const staffPage = await openApp('staff', '/log');
  await pickMember(staffPage, 'Bruno Alves');
  await fillField(staffPage, 'Who called', 'Banco Azul');

  await pressButton(staffPage, 'Alert Bruno');

  await memberPage.getByTestId('push-banner').filter({ hasText: 'Banco Azul called' }).click();
  await expect(memberPage.getByRole('tab', { name: 'Alerts, 1', selected: true })).toBeVisible();
  await pressButton(memberPage, /^Banco Azul called.*Unread$/);
  await expect(getButton(staffPage, /^Banco Azul/)).toHaveAccessibleName(/ Read$/);
});

test('acceptance check 10: notice', async ({ openApp, createClient, server }) => {
  await (await createClient('newMember')).patch('/me', { prefs: { notices: false } });
  const subscribed = await openRegisteredDevice(openApp, 'member');
  const unsubscribed = await openRegisteredDevice(openApp, 'newMember');
  const adminPage = await openApp('admin', '/notices');
  await pressButton(adminPage, 'New notice');
  await adminPage.getByRole('radio', { name: 'Lecture' }).click();
  await fillField(adminPage, 'Title', 'Pricing your work');
  await fillField(adminPage, 'Text', 'In room Ipê, open to all members.');

  await pressButton(adminPage, 'Post notice');

  await subscribed.page.getByTestId('push-banner').filter({ hasText: 'Pricing your work' }).click();
  await selectTab(unsubscribed.page, 'Alerts');
  await selectTab(unsubscribed.page, 'Notices');
  for (const { page } of [subscribed, unsubscribed]) {
    await expect(getButton(page, /^Pricing your work Lecture/)).toBeVisible();
  }
  const { items: pushes } = await server.client.get('/dev/pushes');
  expect(pushes.map((push) => push.token)).toEqual([subscribed.token]);
});

test('reception announces an expected visitor and sees the reply', async ({ openApp }) => {
  const memberPage = await openApp('newMember', '/alerts');
  const staffPage = await openApp('staff', '/log');
  await pressButton(memberPage, 'Expect a visitor');
  await fillField(memberPage, 'Who is coming', 'Marta Dias');
  await pickOption(memberPage, 'Time', '10:00');
  await pressButton(memberPage, 'Tell reception');
  await expect(getButton(memberPage, 'Marta Dias 10:00')).toBeVisible();
  await pressButton(memberPage, 'Back');
  await selectTab(staffPage, 'Visitors');

  await pressButton(staffPage, 'Arrived: alert Bruno');
  await pressButton(memberPage, 'On my way');

  await expect(getVisibleText(staffPage, 'On my way')).toBeVisible();
});
