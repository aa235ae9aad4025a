const { expect, test } = require('./support/fixtures');
const { fillField, getVisibleText, pressButton } = require('./support/locators');
const { getQueueCard } = require('./support/orders');

test('acceptance check 8: order flow', async ({ openApp }) => {
  const memberPage = await openApp('newMember');
  await pressButton(memberPage, 'Order');
  await pressButton(memberPage, 'More: Espresso');
  await pressButton(memberPage, 'More: Espresso');
  await fillField(memberPage, 'Note for reception', 'No sugar');
  await pressButton(memberPage, 'Send order');
  await expect(getVisibleText(memberPage, 'Sent')).toBeVisible();
  const staffPage = await openApp('staff', '/order-queue');

  await pressButton(getQueueCard(staffPage, 'Bruno Alves'), 'Mark delivered');

  await expect(getQueueCard(staffPage, 'Bruno Alves')).toBeHidden();
  await expect(getVisibleText(memberPage, 'Delivered')).toBeVisible();
  await memberPage.goto('/billing?section=statement');
  await expect(getVisibleText(memberPage, '2 × Espresso')).toBeVisible();
  await expect(getVisibleText(memberPage, 'R$ 12,00').first()).toBeVisible();
});
