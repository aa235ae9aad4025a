const { getSheet, pressButton } = require('../support/locators');

module.exports = [
  {
    name: 'day-schedule',
    account: 'staff',
    path: '/schedule',
    queryPath: '/day-schedule',
    emptyResponse: { items: [], nextCursor: null },
  },
  {
    name: 'day-schedule-book',
    account: 'staff',
    path: '/schedule',
    async prepare({ page, t }) {
      await pressButton(page, t('daySchedule.book'));
      await getSheet(page).getByRole('searchbox').fill('ma');
      await getSheet(page).getByText('Marcos Conceição').waitFor();
    },
  },
];
