const { checkInAt } = require('../support/checkins');
const { getButton, getSheet, pickOption, pressButton, selectTab } = require('../support/locators');

const emptyResponse = { items: [], nextCursor: null };

function buildCheckedInScene(account) {
  return {
    account,
    async path(fixtures) {
      await checkInAt(fixtures, account, '08:34');
      return '/check-in';
    },
  };
}

async function checkOutMember({ page, t }) {
  await pressButton(page, t('checkins.checkOut'));
  await getSheet(page).waitFor();
}

async function getFlaggedSession({ createClient }) {
  const { items } = await (await createClient('staff')).get('/sessions/attendance?group=flagged');
  return items[0];
}

const attendanceScene = { account: 'staff', path: '/check-ins' };
const historyScene = { account: 'member', path: '/check-in/history' };

module.exports = [
  { name: 'check-in', account: 'member', path: '/check-in' },
  { name: 'check-in-open', ...buildCheckedInScene('member'), queryPath: '/sessions/current' },
  {
    name: 'check-in-failed',
    account: 'member',
    path: '/check-in',
    async prepare({ page, t, server }) {
      await server.setFault('server_error');
      await pressButton(page, t('checkins.checkIn'));
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'check-in-pay-per-use', ...buildCheckedInScene('newMember') },
  { name: 'check-in-summary', ...buildCheckedInScene('newMember'), prepare: checkOutMember },
  { name: 'check-in-history', ...historyScene, queryPath: '/sessions', emptyResponse },
  {
    name: 'check-in-details',
    ...historyScene,
    prepare: ({ page }) => pressButton(page, /09:00–10:07/),
  },
  {
    name: 'check-in-details-flagged',
    account: 'staff',
    async path(fixtures) {
      const { memberId, memberName } = await getFlaggedSession(fixtures);
      return `/check-in/history?${new URLSearchParams({ memberId, memberName })}`;
    },
    prepare: ({ page, t }) => pressButton(page, new RegExp(t('checkins.states.flagged'))),
  },
  {
    name: 'check-ins',
    ...attendanceScene,
    queryPath: /^\/sessions\/(attendance|counts)$/,
    emptyResponse: { ...emptyResponse, presentCount: 0, unconfirmedCount: 0, flaggedCount: 0 },
  },
  {
    name: 'check-ins-departed',
    ...attendanceScene,
    async prepare({ page, t, createClient }) {
      const client = await createClient('staff');
      const { items } = await client.get('/sessions/attendance');
      await client.post('/sessions/checkout', { memberId: items.at(-1).memberId });
      await selectTab(page, t('checkins.groups.departed.label'));
    },
  },
  {
    name: 'check-ins-flagged',
    ...attendanceScene,
    account: 'admin',
    prepare: ({ page, t }) => selectTab(page, t('checkins.groups.flagged.label')),
  },
  {
    name: 'check-ins-review',
    account: 'admin',
    path: '/admin/check-outs',
    queryPath: '/sessions/attendance',
    emptyResponse,
  },
  {
    name: 'check-ins-member-in',
    ...attendanceScene,
    async prepare({ page, t }) {
      await pressButton(page, t('checkins.staff.checkMemberIn'));
      await getSheet(page).getByRole('searchbox').fill('ana');
      await pressButton(getSheet(page), /Ana Souza/);
    },
  },
  {
    name: 'check-ins-member-out',
    ...attendanceScene,
    prepare: ({ page, t }) => getButton(page, t('checkins.checkOut')).first().click(),
  },
  {
    name: 'check-ins-correction',
    account: 'staff',
    path: async (fixtures) => `/check-ins/${(await getFlaggedSession(fixtures)).id}/correct`,
    prepare: ({ page, t }) => pickOption(page, t('checkins.correction.hour'), '17'),
  },
];
