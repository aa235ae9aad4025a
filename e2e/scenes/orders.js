const { fillField, pressButton, selectTab } = require('../support/locators');
const { getQueueCard, placeOrder } = require('../support/orders');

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

async function fillOrder({ page, t }) {
  for (const label of ['Espresso', 'Espresso', 'Água com gás'])
    await pressButton(page, t('common.increase', { label }));
  await fillField(page, t('queues.note'), 'Levar na sala Ipê, por favor');
}

module.exports = [
  { name: 'order-form', account: 'member', path: '/order', queryPath: '/items', emptyResponse },
  { name: 'order-form-open-order', account: 'member', path: openWithSentOrder('/order') },
  {
    name: 'order-form-filled',
    account: 'member',
    path: '/order',
    prepare: fillOrder,
  },
  {
    name: 'order-form-failed',
    account: 'member',
    path: '/order',
    async prepare({ page, t }) {
      await fillOrder({ page, t });
      await page.route('**/orders', (route) => route.abort());
      await pressButton(page, t('orders.form.send'));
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
    queryPath: /^\/(orders|queue-counts)$/,
    emptyResponse,
  },
  {
    name: 'order-queue-done',
    account: 'staff',
    path: '/order-queue',
    prepare: ({ page, t }) => selectTab(page, t('queues.views.done_today')),
  },
  {
    name: 'order-queue-cancel',
    account: 'staff',
    path: '/order-queue',
    prepare: ({ page, t }) =>
      pressButton(getQueueCard(page, 'Lia Martins'), t('orders.queue.cancel')),
  },
  {
    name: 'order-queue-failed',
    account: 'staff',
    path: '/order-queue',
    async prepare({ page, t }) {
      await page.route('**/orders/*', (route) => route.abort());
      await pressButton(getQueueCard(page, 'Lia Martins'), t('orders.queue.deliver'));
    },
  },
  { name: 'item-list', account: 'admin', path: '/admin/items', queryPath: '/items', emptyResponse },
  { name: 'item-form', account: 'admin', path: buildItemPath, queryPath: /^\/items\// },
  { name: 'item-form-new', account: 'admin', path: '/admin/item' },
  {
    name: 'item-form-delete',
    account: 'admin',
    path: buildItemPath,
    prepare: ({ page, t }) => pressButton(page, t('items.delete.action')),
  },
];
