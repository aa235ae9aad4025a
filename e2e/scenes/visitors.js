const { pressButton } = require('../support/locators');

const list = { account: 'member', path: '/visitors' };
const form = { account: 'member', path: '/visitors/form' };

module.exports = [
  {
    ...list,
    name: 'visitors',
    queryPath: '/visitors',
    emptyResponse: { items: [], nextCursor: null },
  },
  { ...list, name: 'visitors-details', prepare: ({ page }) => pressButton(page, /^Renata/) },
  {
    ...list,
    name: 'visitors-cancel',
    async prepare({ page, t }) {
      await pressButton(page, /^Renata/);
      await pressButton(page, t('visitors.cancel.action'));
    },
  },
  { ...form, name: 'visitors-form' },
  {
    ...list,
    name: 'visitors-form-edit',
    async prepare({ page, t }) {
      await pressButton(page, /^Renata/);
      await pressButton(page, t('visitors.edit'));
    },
  },
  {
    ...form,
    name: 'visitors-form-time',
    prepare: ({ page, t }) => pressButton(page, new RegExp(`^${t('visitors.form.time')}:`)),
  },
];
