const { expect, test } = require('./support/fixtures');
const { fillField, getSheet, getVisibleText, pressButton } = require('./support/locators');

test('an admin finds a member, adds a package and deletes it', async ({ openApp }) => {
  const page = await openApp('admin', '/check-ins');
  await pressButton(page, 'Search members');
  await page.getByRole('searchbox').fill('CONCEICAO');
  await pressButton(page, /Marcos Conceição/);

  await pressButton(page, 'Add package');
  await fillField(page, 'Hours', '7,5');
  await fillField(page, 'Price', '240');
  await pressButton(page, 'Add package');
  await pressButton(page, /7 h 30 left/);
  await pressButton(page, 'Delete');
  await expect(getSheet(page)).toContainText('R$ 240,00 is credited');
  await pressButton(page, 'Delete package');

  await expect(getVisibleText(page, 'No package')).toBeVisible();
});
