const { checkInAt, setTimeOfDay } = require('./support/checkins');
const { expect, test } = require('./support/fixtures');
const {
  getButton,
  getSheet,
  getVisibleText,
  pickOption,
  pressButton,
  selectTab,
} = require('./support/locators');
const { sumUsedMinutes } = require('./support/reservations');

test('acceptance check 3: session rounding', async ({ openApp, createClient, server }) => {
  await setTimeOfDay(server, '09:00');
  const usedMinutesBefore = await sumUsedMinutes(await createClient('member'));
  const page = await openApp('member');
  await pressButton(page, 'Check in');
  await expect(page).toHaveURL(/\/check-in$/);
  await pressButton(page, 'Check in');
  await expect(getVisibleText(page, 'Checked in at 09:00')).toBeVisible();
  await setTimeOfDay(server, '10:07');

  await pressButton(page, 'Check out');

  await expect(getSheet(page)).toContainText(/Duration.*1\sh\s07.*Hours deducted.*1\sh\s15/);
  await pressButton(page, 'Done');
  await pressButton(page, /Package hours/);
  await expect(getVisibleText(page, 'Today · 09:00–10:07')).toBeVisible();
  const client = await createClient('member');
  expect((await client.get('/sessions')).items[0].minutes).toBe(75);
  expect(await sumUsedMinutes(client)).toBe(usedMinutesBefore + 75);
});

test('acceptance check 4: one open session', async ({ openApp, createClient, server }) => {
  await checkInAt({ server, createClient }, 'member', '08:34');

  const page = await openApp('member', '/check-in');

  await expect(getButton(page, 'Check out')).toBeVisible();
  await expect(getButton(page, 'Check in')).toHaveCount(0);
  const client = await createClient('member');
  await expect(client.post('/sessions/checkin', {})).rejects.toThrow(/409.*already_checked_in/);
});

test('staff correct a session that the closing job ended', async ({
  openApp,
  createClient,
  server,
}) => {
  await checkInAt({ server, createClient }, 'newMember', '18:00');
  await server.setClock('2027-01-13T08:00:00-03:00');
  await server.runJobs();
  const page = await openApp('staff', '/check-ins');
  await selectTab(page, 'Review');
  await getButton(page, 'Correct time').first().click();
  await pickOption(page, 'Hour', '18');
  await pickOption(page, 'Minute', '40');
  await expect(getVisibleText(page, 'R$ 25,00 credited')).toBeVisible();

  await pressButton(page, 'Save correction');

  await expect(getButton(page, /Marcos Conceição/)).toBeVisible();
  await expect(getButton(page, /Bruno Alves/)).toHaveCount(0);
  const { items } = await (await createClient('newMember')).get('/sessions');
  expect(items).toMatchObject([{ minutes: 45, priceCents: 1500, isFlagged: false }]);
});
