const { fillField, pressButton, selectTab } = require('../support/locators');
const { placeOrder } = require('../support/orders');

const emptyResponse = { items: [], nextCursor: null };

function openWithSentOrder(path) {
  return async ({ createClient }) => {
    const quantities = { Espresso: 2, 'Água com gás': 1 };
    await placeOrder(await createClient('member'), quantities, 'Levar na sala Ipê, por favor');
    return path;
  };
}

async function buildItemPath({ createClient }) {
  const { items } = await (await createClient('member')).get('/items');
  return `/admin/item?itemId=${items[0].id}`;
}

module.exports = [
  { name: 'order-form', account: 'member', path: '/order', queryPath: '/items', emptyResponse },
  { name: 'order-form-open-order', account: 'member', path: openWithSentOrder('/order') },
  {
    name: 'order-form-filled',
    account: 'member',
    path: '/order',
    async prepare({ page, t }) {
      for (const label of ['Espresso', 'Espresso', 'Água com gás'])
        await pressButton(page, t('common.increase', { label }));
      await fillField(page, t('queues.note'), 'Levar na sala Ipê, por favor');
    },
  },
  {
    name: 'order-history',
    account: 'member',
    path: openWithSentOrder('/orders'),
    queryPath: '/orders',
    emptyResponse,
  },
  {
    name: 'order-history-cancel',
    account: 'member',
    path: openWithSentOrder('/orders'),
    prepare: ({ page, t }) => pressButton(page, t('orders.cancel.action')),
  },
  {
    name: 'order-queue',
    account: 'staff',
    path: openWithSentOrder('/order-queue'),
    queryPath: '/orders',
    emptyResponse,
  },
  {
    name: 'order-queue-done',
    account: 'staff',
    path: '/order-queue',
    prepare: ({ page, t }) => selectTab(page, t('queues.views.done_today')),
  },
  { name: 'item-list', account: 'admin', path: '/admin/items', queryPath: '/items', emptyResponse },
  { name: 'item-form', account: 'admin', path: buildItemPath },
  { name: 'item-form-new', account: 'admin', path: '/admin/item' },
  {
    name: 'item-form-delete',
    account: 'admin',
    path: buildItemPath,
    prepare: ({ page, t }) => pressButton(page, t('items.delete.action')),
  },
];
