const { pressButton } = require('../support/locators');
const { createLowPackage, sellPackage } = require('../support/packages');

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
const openDeletion = ({ page, t }) => pressButton(page, t('packages.deletion.action'));

module.exports = [
  { name: 'hours', account: 'member', path: '/hours', queryPath: '/packages' },
  { name: 'hours-no-package', account: 'newMember', path: '/hours' },
  {
    name: 'hours-low',
    account: 'newMember',
    async path(fixtures) {
      await createLowPackage(fixtures);
      return '/hours';
    },
  },
  { name: 'package', account: 'admin', path: packagePath, queryPath: /^\/packages\// },
  { name: 'package-delete-used', account: 'admin', path: packagePath, prepare: openDeletion },
  {
    name: 'package-delete',
    account: 'admin',
    async path(fixtures) {
      await sellPackage(fixtures, { totalMinutes: 600, priceCents: 32000 });
      return packagePath(fixtures);
    },
    prepare: openDeletion,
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
