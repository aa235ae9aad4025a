const { findEmailedLink } = require('./support/emails');
const { expect, test: baseTest } = require('./support/fixtures');
const {
  fillField,
  getButton,
  getVisibleText,
  pressButton,
  selectTab,
  submitSignIn,
} = require('./support/locators');
const { buildDatabaseUrl, runPython, startApiServer } = require('./support/servers');

const OWNER = { email: 'owner@example.com', password: 'the owner password' };
const INVITEE = { email: 'joana@example.com', password: 'the invitee password' };
const CREATE_OFFICE_COMMAND = `create-office --name Mezanino --city Recife --admin-name Dona
  --admin-email ${OWNER.email} --pay-per-use-hourly-price-cents 2000
  --mono-page-price-cents 50 --color-page-price-cents 150 --admin-password`;

const test = baseTest.extend({
  newOfficeServer: async ({}, provide) => {
    const databaseUrl = buildDatabaseUrl('new_office');
    await runPython(['-m', 'dev', 'reset', '--empty'], databaseUrl);
    const args = [...CREATE_OFFICE_COMMAND.split(/\s+/), OWNER.password];
    await runPython(['-c', 'from mezanino.cli import main; main()', ...args], databaseUrl);
    const server = await startApiServer(databaseUrl);
    await provide(server);
    server.stop();
  },
});

test('acceptance check 12: fresh start', async ({ openApp, createClient }) => {
  const adminClient = await createClient('admin');
  for (const { id } of (await adminClient.get('/notices')).items)
    await adminClient.delete(`/notices/${id}`);
  const expectedTextsByPath = {
    '/': 'Nothing booked for today',
    '/bookings': 'No bookings yet — book a room',
    '/orders': 'No orders yet',
    '/print': 'No print jobs yet',
    '/alerts': 'No alerts yet',
    '/alerts?section=notices': 'No notices yet',
    '/messages': 'No messages yet',
    '/visitors': 'No visitors expected',
    '/billing?section=statement': 'Nothing used this month',
    '/billing': 'No invoices yet',
  };
  const page = await openApp('newMember');

  for (const [path, expectedText] of Object.entries(expectedTextsByPath)) {
    await page.goto(path);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
  await selectTab(page, 'Hours');
  await expect(getVisibleText(page, 'No package')).toBeVisible();
});

test("an owner goes from an empty database to a member's first booking", async ({
  openApp,
  newOfficeServer,
}) => {
  const options = { apiUrl: newOfficeServer.url };
  const ownerPage = await openApp(null, '/', options);
  await submitSignIn(ownerPage, OWNER);
  await pressButton(ownerPage, /^Admin/);

  await test.step('add a room', async () => {
    await pressButton(ownerPage, /^Add your first room/);
    await fillField(ownerPage, 'Name', 'Aurora');
    await fillField(ownerPage, 'Capacity', '6');
    await fillField(ownerPage, 'Price per hour', '45,55');
    await pressButton(ownerPage, 'Save');
  });
  await test.step('add an item', async () => {
    await pressButton(ownerPage, /^Start the menu/);
    await fillField(ownerPage, 'Name', 'Espresso');
    await fillField(ownerPage, 'Price', '6');
    await pressButton(ownerPage, 'Save');
  });
  await test.step('invite a member', async () => {
    await pressButton(ownerPage, /^Invite your first member/);
    await fillField(ownerPage, 'Name', 'Joana Melo');
    await fillField(ownerPage, 'E-mail', INVITEE.email);
    await pressButton(ownerPage, 'Send invitation');
  });

  const page = await openApp(null, await findEmailedLink(newOfficeServer), options);
  await fillField(page, 'New password', INVITEE.password);
  await pressButton(page, 'Save password');
  await expect(page.getByRole('heading')).toHaveText('Password saved');
  await page.goto('/');
  await submitSignIn(page, INVITEE);
  await pressButton(page, 'Book');
  await pressButton(page, 'Aurora, 10:00, Free');
  await pressButton(page, 'Confirm booking');

  await expect(getButton(page, /10:00–11:00 · Aurora/)).toContainText('Booked');
});
