const { pressButton } = require('../support/locators');

const listStates = { queryPath: '/notices', emptyResponse: { items: [], nextCursor: null } };
const memberList = { account: 'member', path: '/alerts?section=notices' };
const staffList = { account: 'staff', path: '/notices' };

const openNotice = ({ page }) => pressButton(page, /Reforma tributária/);

function buildActionScene(name, labelKey) {
  async function prepare({ page, t }) {
    await openNotice({ page });
    await pressButton(page, t(labelKey));
  }
  return { ...staffList, name, prepare };
}

module.exports = [
  {
    ...memberList,
    name: 'notices',
    queryPath: /^\/(notices|me\/unread)$/,
    emptyResponse: { ...listStates.emptyResponse, alerts: 2, notices: 0 },
  },
  { ...memberList, name: 'notices-details', prepare: openNotice },
  { ...staffList, ...listStates, name: 'notices-staff' },
  { ...staffList, name: 'notices-staff-details', prepare: openNotice },
  { name: 'notices-form', account: 'staff', path: '/notices/form' },
  buildActionScene('notices-form-edit', 'notices.edit'),
  {
    ...staffList,
    name: 'notices-form-time',
    async prepare({ page, t }) {
      await openNotice({ page });
      await pressButton(page, t('notices.edit'));
      await pressButton(page, `${t('notices.form.time')}: 19:00`);
    },
  },
  buildActionScene('notices-withdraw', 'notices.withdraw.action'),
];
