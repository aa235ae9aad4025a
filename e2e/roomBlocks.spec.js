const { expect, test } = require('./support/fixtures');
const { fillField, getButton, pickOption, pressButton } = require('./support/locators');

test('a member sees a room that staff blocked as taken', async ({ openApp }) => {
  const staffPage = await openApp('staff', '/room-blocks');
  await pressButton(staffPage, 'Block a room');
  await pickOption(staffPage, 'End', '11:00');
  await fillField(staffPage, 'Reason (optional)', 'Ar-condicionado');

  await pressButton(staffPage, 'Block room');

  await expect(getButton(staffPage, /Ipê · Ar-condicionado/)).toContainText('Today, 10:00–11:00');
  await expect(getButton(await openApp('member', '/rooms'), 'Ipê, 10:30, Taken')).toBeVisible();
});
