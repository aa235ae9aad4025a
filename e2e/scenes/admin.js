const { pressButton } = require('../support/locators');

const EMPTY_PAGE = { items: [], nextCursor: null };

const buildDeletionPath =
  (searchQuery) =>
  async ({ createClient }) => {
    const { items } = await (
      await createClient('admin')
    ).get('/members', { params: { q: searchQuery } });
    return `/admin/deletions/${items[0].id}`;
  };

const NO_TOTALS = { invoiceCount: 0, totalCents: 0 };
const NEW_OFFICE_OVERVIEW = {
  now: '2027-01-12T09:41:00-03:00',
  consumptionCents: 0,
  overdue: NO_TOTALS,
  uninvoiced: NO_TOTALS,
  roomUsePercent: 0,
  presentCount: 0,
  jobs: { isStopped: false },
  counts: { memberCount: 0, companyCount: 0, roomCount: 1, itemCount: 0, lowPackageCount: 0 },
};

module.exports = [
  {
    name: 'overview',
    account: 'admin',
    path: '/admin',
    queryPath: '/reports/overview',
    emptyResponse: NEW_OFFICE_OVERVIEW,
  },
  {
    name: 'overview-end',
    account: 'admin',
    path: '/admin',
    prepare: ({ page, t }) => page.getByText(t('reports.audit.subtitle')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'overview-jobs-stopped',
    account: 'admin',
    async path({ server }) {
      await server.setClock('2027-01-12T09:50:00-03:00');
      return '/admin';
    },
  },
  { name: 'reports', account: 'admin', path: '/admin/reports', queryPath: '/reports' },
  {
    name: 'reports-end',
    account: 'admin',
    path: '/admin/reports',
    prepare: ({ page }) => page.getByRole('progressbar').last().scrollIntoViewIfNeeded(),
  },
  { name: 'reports-empty', account: 'admin', path: '/admin/reports?month=2025-01' },
  {
    name: 'audit-log',
    account: 'admin',
    path: '/admin/audit-log',
    queryPath: '/audit-log',
    emptyResponse: EMPTY_PAGE,
  },
  { name: 'privacy', account: 'member', path: '/privacy' },
  {
    name: 'privacy-confirm',
    account: 'member',
    path: '/privacy',
    prepare: ({ page, t }) => pressButton(page, t('privacy.request.action')),
  },
  {
    name: 'privacy-requested',
    account: 'member',
    async path({ createClient }) {
      await (await createClient('member')).post('/me/delete-request');
      return '/privacy';
    },
  },
  {
    name: 'deletion-requests',
    account: 'admin',
    path: '/admin/deletions',
    queryPath: '/deletion-requests',
    emptyResponse: EMPTY_PAGE,
  },
  {
    name: 'deletion-blocked',
    account: 'admin',
    path: buildDeletionPath('marcos'),
    queryPath: /\/deletion$/,
  },
  {
    name: 'deletion-confirm',
    account: 'admin',
    path: buildDeletionPath('bruno'),
    prepare: ({ page, t }) => pressButton(page, t('privacy.deletion.action')),
  },
];
