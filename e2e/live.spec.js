const { expect, test } = require('./support/fixtures');
const { getButton, getVisibleText, pressButton } = require('./support/locators');
const { setPushPermission } = require('./support/push');
const { bookRoom } = require('./support/reservations');

test("the timeline shows another member's booking at once", async ({ openApp, createClient }) => {
  const page = await openApp('member', '/rooms');
  await expect(getButton(page, 'Ipê, 10:00, Free')).toBeVisible();

  await bookRoom(await createClient('newMember'), 'Ipê', '10:00', '10:30');

  await expect(getButton(page, 'Ipê, 10:00, Free')).toBeHidden();
  await expect(getButton(page, 'Ipê, 10:30, Free')).toBeVisible();
});

test('a member turns on notifications and taps a push', async ({ openApp, createClient }) => {
  const { member } = await createClient('newMember');
  const staff = await createClient('staff');
  const page = await openApp('newMember', '/bookings', {
    beforeLoad: setPushPermission('undetermined'),
  });
  const registration = page.waitForResponse('**/me/push-token');
  await pressButton(page, 'Turn on notifications');
  await registration;
  await staff.post('/alerts', { memberId: member.id, kind: 'visitor', from: 'Paulo Lima' });

  await page.getByTestId('push-banner').click();

  await expect(page.getByRole('tab', { name: /^Alerts/, selected: true })).toBeVisible();
  await expect(getVisibleText(page, 'Paulo Lima is at reception')).toBeVisible();
});
