const { pickCsvFile } = require('./support/accountAdmin');
const { expect, test } = require('./support/fixtures');
const { getButton, getSheet, getVisibleText, pressButton } = require('./support/locators');

test('an admin imports a CSV file from Excel after its preview', async ({ openApp }) => {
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

  await pressButton(adminPage, /^Deactivate account/);
  await pressButton(getSheet(adminPage), 'Deactivate account');

  await expect(getButton(memberPage, 'Sign in')).toBeVisible();
});
