const { expect, test } = require('./support/fixtures');
const { getButton, getSheet, getVisibleText, pressButton } = require('./support/locators');
const { bookRoom } = require('./support/reservations');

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

test('the reminder before free cancellation ends opens the booking', async ({
  openApp,
  server,
}) => {
  await server.setClock('2027-01-12T11:30:00-03:00');
  const page = await openAppWithPush(openApp, 'member', '/');

  await server.runJobs();
  await pressButton(page, /Free cancellation ends at 12:00/);

  await expect(getSheet(page)).toContainText('Free cancellation until 12:00 today');
});
