const { expect, test } = require('./support/fixtures');
const { fillField, getButton, getSheet, pressButton } = require('./support/locators');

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
