const { expect, test } = require('./support/fixtures');
const { getSheet, pressButton } = require('./support/locators');

test('the chosen language survives a restart', async ({ openApp }) => {
  const page = await openApp('member', '/profile');
  await pressButton(page, /^Language/);
  await getSheet(page).getByRole('radio', { name: 'Português' }).click();
  await page.waitForFunction(() => localStorage.getItem('mezanino.preferences')?.includes('pt'));

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
});
