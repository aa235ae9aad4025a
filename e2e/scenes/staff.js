const { getButton } = require('../support/locators');

const buildMemberPath = async ({ createClient }) =>
  `/members/${(await createClient('member')).member.id}`;

module.exports = [
  {
    name: 'member-search',
    account: 'staff',
    path: '/members',
    queryPath: '/members',
    emptyResponse: { items: [], nextCursor: null },
  },
  { name: 'member-page', account: 'staff', path: buildMemberPath, queryPath: /^\/members\// },
  {
    name: 'member-page-end',
    account: 'admin',
    path: buildMemberPath,
    prepare: ({ page, t }) => getButton(page, t('staff.records.invoices')).scrollIntoViewIfNeeded(),
  },
];
