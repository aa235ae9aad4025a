const { expect, test } = require('./support/fixtures');
const {
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  pickOption,
  pressButton,
  selectTab,
} = require('./support/locators');
const { bookRoom, buildReservationPath, sumUsedMinutes } = require('./support/reservations');

/** Opens the app and waits until the server can push to it. */
async function openAppWithPush(openApp, accountName, path) {
  let registration;
  const page = await openApp(accountName, path, {
    beforeLoad(newPage) {
      registration = newPage.waitForResponse('**/me/push-token');
    },
  });
  await registration;
  return page;
}

test('a member books a weekly series and cancels its later dates', async ({
  openApp,
  createClient,
}) => {
  const client = await createClient('member');
  await bookRoom(client, 'Ipê', '18:00', '19:00', '2027-01-19');
  const page = await openApp(
    'newMember',
    await buildReservationPath(client, 'Ipê', '18:00', '19:00'),
  );
  const rows = getButton(page, /18:00–19:00 · Ipê Weekly/);

  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await expect(getVisibleText(page, 'Skipped')).toHaveCount(1);
  await pressButton(page, 'Confirm 3 bookings');
  await expect(rows).toHaveCount(3);
  await rows.nth(1).click();
  await pressButton(page, 'Cancel booking');
  await selectTab(page, 'This and following');
  await pressButton(page, 'Cancel 2 bookings');

  await expect(getVisibleText(page, 'Bookings cancelled')).toBeVisible();
  await expect(rows).toHaveCount(1);
});

test('a waitlist push opens the form for the released slot', async ({ openApp, createClient }) => {
  const client = await createClient('member');
  const reservation = await bookRoom(client, 'Jequitibá', '10:00', '11:00');
  const page = await openAppWithPush(openApp, 'newMember', '/rooms');
  await pressButton(page, 'Jequitibá, 10:00, Taken');
  await pressButton(page, 'Tell me if it frees up');
  await expect(getButton(page, 'Jequitibá, 10:00, Waiting')).toBeVisible();

  await client.delete(`/reservations/${reservation.id}`);
  await page.getByTestId('push-banner').click();
  await pressButton(page, 'Confirm booking');

  await expect(getButton(page, /10:00–11:00 · Jequitibá/)).toContainText('Booked');
  await expect(getVisibleText(page, 'Waitlist')).toBeHidden();
});

test('a member extends the booking in progress from Home', async ({
  openApp,
  createClient,
  server,
}) => {
  await server.setClock('2027-01-12T15:10:00-03:00');
  const client = await createClient('member');
  const usedMinutesBefore = await sumUsedMinutes(client);
  const page = await openApp('member');

  await pressButton(page, /Extend until 16:00/);
  await expect(getSheet(page)).toContainText('Uses 30 min from your 20 h package');
  await pressButton(getSheet(page), 'Extend until 16:00');

  await expect(getButton(page, /15:30 16:00 Revisão de contrato/)).toBeVisible();
  expect(await sumUsedMinutes(client)).toBe(usedMinutesBefore + 30);
});

test('the reminder before free cancellation ends opens the booking', async ({
  openApp,
  server,
}) => {
  await server.setClock('2027-01-12T11:30:00-03:00');
  const page = await openAppWithPush(openApp, 'member', '/');

  await server.runJobs();
  await pressButton(page, /Free cancellation ends at 12:00/);

  await expect(getSheet(page)).toContainText('Free cancellation until: Today, 12:00');
});

test('a calendar link serves the bookings until it is revoked', async ({ openApp, server }) => {
  const page = await openApp('member', '/calendar');
  await pressButton(page, 'Create my link');
  await pressButton(page, 'Copy link');
  await expect(getVisibleText(page, 'Link copied')).toBeVisible();
  const { pathname, search } = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect(await server.client.get(pathname + search)).toContain('SUMMARY:Revisão de contrato');

  await pressButton(page, 'Revoke link');
  await pressButton(getSheet(page), 'Revoke link');

  await expect(getButton(page, 'Create my link')).toBeVisible();
  await expect(server.client.get(pathname + search)).rejects.toThrow('not_found');
});

test('a member sees a room that staff blocked as taken', async ({ openApp }) => {
  const staffPage = await openApp('staff', '/room-blocks');
  await pressButton(staffPage, 'Block a room');
  await pickOption(staffPage, 'End', '11:00');
  await fillField(staffPage, 'Reason (optional)', 'Ar-condicionado');

  await pressButton(staffPage, 'Block room');

  await expect(getButton(staffPage, /Ipê · Ar-condicionado/)).toContainText('Today, 10:00–11:00');
  await expect(getButton(await openApp('member', '/rooms'), 'Ipê, 10:30, Taken')).toBeVisible();
});
