const { pressButton } = require('../support/locators');

/** Returns a scene path built from the first package of the office-wide list. */
function buildPackagePath(buildPath) {
  return async ({ createClient }) => {
    const { items } = await (await createClient('admin')).get('/packages/all');
    return buildPath(items[0]);
  };
}

const packagePath = buildPackagePath(
  ({ id, memberId, memberName }) => `/hours/${id}?${new URLSearchParams({ memberId, memberName })}`,
);

module.exports = [
  { name: 'hours', account: 'member', path: '/hours', queryPath: '/packages' },
  { name: 'hours-no-package', account: 'newMember', path: '/hours' },
  { name: 'package', account: 'admin', path: packagePath },
  {
    name: 'package-delete',
    account: 'admin',
    path: packagePath,
    prepare: ({ page, t }) => pressButton(page, t('packages.deletion.action')),
  },
  {
    name: 'packages-admin',
    account: 'admin',
    path: '/admin/packages',
    queryPath: '/packages/all',
    emptyResponse: { items: [], nextCursor: null },
  },
  { name: 'package-form', account: 'admin', path: '/admin/packages/form' },
  {
    name: 'package-form-edit',
    account: 'admin',
    path: buildPackagePath(({ id }) => `/admin/packages/form?packageId=${id}`),
  },
];
