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

test('acceptance check 1: booking clash', async ({ openApp, createClient }) => {
  const client = await createClient('member');
  const firstPage = await openApp(
    'member',
    await buildReservationPath(client, 'Jequitibá', '10:00', '11:00'),
  );
  const secondPage = await openApp(
    'newMember',
    await buildReservationPath(client, 'Jequitibá', '10:30', '11:30'),
  );
  await fillField(secondPage, 'Title', 'Pitch');
  await pressButton(firstPage, 'Confirm booking');
  await expect(getVisibleText(firstPage, '10:00–11:00 · Jequitibá')).toBeVisible();

  await pressButton(secondPage, 'Confirm booking');

  await expect(getVisibleText(secondPage, 'Slot just taken')).toBeVisible();
  await expect(secondPage.getByRole('textbox', { name: 'Title' })).toHaveValue('Pitch');
  expect((await (await createClient('newMember')).get('/reservations')).items).toEqual([]);
});

test('acceptance check 2: cancel with package', async ({ openApp, createClient, server }) => {
  await server.setClock('2027-01-12T13:00:00-03:00');
  const client = await createClient('member');
  await bookRoom(client, 'Ipê', '18:00', '19:00');
  const usedMinutesBefore = await sumUsedMinutes(client);
  const page = await openApp('member', '/bookings');

  await pressButton(page, /Client meeting/);
  await pressButton(page, 'Cancel booking');
  await expect(getSheet(page)).toContainText('The 1 h goes back to your package.');
  await pressButton(page, 'Cancel booking');

  await selectTab(page, 'Past');
  await expect(getButton(page, /Client meeting/)).toContainText('Cancelled');
  expect(await sumUsedMinutes(client)).toBe(usedMinutesBefore - 60);
});

test('acceptance check 11: offline', async ({ openApp }) => {
  const page = await openApp('member');
  await page.waitForResponse(/\/reservations\?.*period=upcoming/);
  await expect(getButton(page, 'My bookings')).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, 'My bookings');

  await expect(getButton(page, /Planejamento semanal/).first()).toBeVisible();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getButton(page, 'Book')).toBeDisabled();
});

test('a member books a room in 3 taps from Home', async ({ openApp }) => {
  const page = await openApp('member');

  await pressButton(page, 'Book');
  await pressButton(page, 'Ipê, 10:00, Free');
  await pressButton(page, 'Confirm booking');

  await expect(getButton(page, /10:00–11:00 · Ipê/)).toContainText('Booked');
});

test("a tap on a room's timeline scrolls to that time", async ({ openApp }) => {
  const page = await openApp('member', '/rooms');

  // The timeline, not its axis label, receives the pointer event.
  await getVisibleText(page, '20').first().click({ force: true });

  await expect(getButton(page, 'Ipê, 19:30, Free')).toBeInViewport();
});

test('a member changes a booking in the same form', async ({ openApp }) => {
  const page = await openApp('member', '/bookings');
  await pressButton(page, /Revisão de contrato/);
  await pressButton(page, 'Change booking');

  await pickOption(page, 'Start', '14:30');
  await fillField(page, 'Title', 'Assinatura');
  await pressButton(page, 'Save changes');

  await expect(getButton(page, /Assinatura 14:30–16:00/)).toContainText('Changed');
});

test('leaving a moved booking unsaved asks first', async ({ openApp }) => {
  const page = await openApp('member', '/bookings');
  await pressButton(page, /Revisão de contrato/);
  await pressButton(page, 'Change booking');
  await pickOption(page, 'Start', '14:30');

  await pressButton(page, 'Back');

  await expect(getSheet(page)).toContainText('Discard your changes?');
});

test('staff book for a member from the room schedule', async ({ openApp }) => {
  const page = await openApp('staff', '/schedule');
  await page.getByRole('radio', { name: 'Thursday, 14 January' }).click();

  await pressButton(page, 'Book for a member');
  await getSheet(page).getByRole('searchbox').fill('bruno');
  await pressButton(getSheet(page), /Bruno Alves/);
  await pressButton(page, 'Ipê, 18:00, Free');
  await pressButton(page, 'Confirm booking');

  await expect(getButton(page, /JAN 14 Meeting 18:00–19:00 · Ipê/)).toBeVisible();
  await expect(getVisibleText(page, 'For Bruno Alves')).toBeVisible();
});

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

test('retrying a booking after a timeout creates one booking', async ({
  openApp,
  createClient,
  server,
}) => {
  const client = await createClient('newMember');
  const page = await openApp(
    'newMember',
    await buildReservationPath(client, 'Ipê', '18:00', '19:00'),
  );
  await expect(getButton(page, 'Confirm booking')).toBeEnabled();
  await server.setFault('timeout');
  await pressButton(page, 'Confirm booking');
  await expect(getVisibleText(page, 'The office did not answer in time.')).toBeVisible();
  await server.setFault(null);

  await pressButton(page, 'Try again');

  await expect(getButton(page, /18:00–19:00 · Ipê/)).toBeVisible();
  expect((await client.get('/reservations')).items).toHaveLength(1);
});

for (const mode of ['unreachable', 'client_error', 'server_error']) {
  test(`a list recovers with Try again after the fault ${mode}`, async ({ openApp, server }) => {
    const page = await openApp('member', '/bookings');
    await expect(getButton(page, /Revisão de contrato/)).toBeVisible();
    await server.setFault(mode);
    await selectTab(page, 'Past');
    await expect(getVisibleText(page, 'We could not load the bookings')).toBeVisible();
    await server.setFault(null);

    await pressButton(page, 'Try again');

    await expect(getButton(page, /Reunião de sócios/)).toBeVisible();
  });
}
