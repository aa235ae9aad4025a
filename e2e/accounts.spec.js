const { pickCsvFile } = require('./support/accountAdmin');
const { expect, test } = require('./support/fixtures');
const {
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
} = require('./support/locators');

test('an admin imports an Excel file after its preview', async ({ openApp }) => {
  const page = await openApp('admin', '/admin/members');
  await pressButton(page, 'Import');
  await pickCsvFile(page, 'Choose a CSV file');

  await pressButton(page, 'Import 3 members');

  await expect(getButton(page, /Inês Gonçalves.*Ateliê Três Marias/)).toBeVisible();
});

test('deactivation returns the open app of the member to Sign-in', async ({ openApp }) => {
  const memberPage = await openApp('member');
  await expect(getVisibleText(memberPage, 'Hello, Ana')).toBeVisible();
  const adminPage = await openApp('admin', '/admin/members');
  await pressButton(adminPage, /Ana Souza/);

  await pressButton(adminPage, 'Deactivate account');
  await pressButton(getSheet(adminPage), 'Deactivate account');

  await expect(getButton(memberPage, 'Sign in')).toBeVisible();
});

test('deleting a room with unsaved edits returns to the list', async ({ openApp }) => {
  const page = await openApp('admin', '/admin/rooms');
  await pressButton(page, 'Add a room');
  await fillField(page, 'Name', 'Cedro');
  await fillField(page, 'Capacity', '6');
  await fillField(page, 'Price per hour', '75,50');
  await pressButton(page, 'Save');
  await pressButton(page, /^Cedro.*75,50/);
  await fillField(page, 'Capacity', '7');

  await pressButton(page, 'Delete room');
  await pressButton(getSheet(page), 'Delete room');

  await expect(getButton(page, 'Add a room')).toBeVisible();
  await expect(getButton(page, /^Cedro/)).toBeHidden();
});

test('the chosen language survives a restart', async ({ openApp }) => {
  const page = await openApp('member', '/profile');
  await pressButton(page, /^Language/);
  await getSheet(page).getByRole('radio', { name: 'Português' }).click();
  await page.waitForFunction(() => localStorage.getItem('mezanino.preferences')?.includes('pt'));

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
});
