const { pressButton } = require('../support/locators');

module.exports = [
  {
    name: 'room-blocks',
    account: 'staff',
    path: '/room-blocks',
    queryPath: '/room-blocks',
    emptyResponse: { items: [], nextCursor: null },
  },
  {
    name: 'room-block-remove',
    account: 'staff',
    path: '/room-blocks',
    prepare: ({ page }) => pressButton(page, /Pintura/),
  },
  { name: 'room-block-form', account: 'staff', path: '/room-blocks/new' },
  {
    name: 'room-block-form-clash',
    account: 'staff',
    path: '/room-blocks/new',
    async prepare({ page, t }) {
      await pressButton(page, t('roomBlocks.form.submit'));
      await page.getByRole('alert').waitFor();
    },
  },
];
