const { expect, test } = require('./support/fixtures');
const { getButton, getSheet, getVisibleText, pressButton } = require('./support/locators');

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
