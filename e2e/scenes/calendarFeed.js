const { pressButton } = require('../support/locators');

async function createCalendarLink({ createClient }) {
  await (await createClient('member')).put('/me/calendar-feed');
  return '/calendar';
}

module.exports = [
  { name: 'calendar-feed', account: 'member', path: '/calendar', queryPath: '/me/calendar-feed' },
  { name: 'calendar-feed-link', account: 'member', path: createCalendarLink },
  {
    name: 'calendar-feed-revoke',
    account: 'member',
    path: createCalendarLink,
    prepare: ({ page, t }) => pressButton(page, t('calendarFeed.revoke.action')),
  },
];
