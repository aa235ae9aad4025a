const { pickCsvFile } = require('../support/accountAdmin');
const { fillField, getSheet, pressButton } = require('../support/locators');

const EMPTY_PAGE = { items: [], nextCursor: null };
const INVALID_CSV = 'Nome;E-mail;Telefone\nInês;ines@example;\n;joao@example.com;1,19E+10';

async function openDeactivation({ page, t }) {
  await pressButton(page, /Caio Reis/);
  await pressButton(page, new RegExp(`^${t('accounts.deactivation.action')}`));
}

module.exports = [
  { name: 'accounts', path: '/admin/members', queryPath: '/members', emptyResponse: EMPTY_PAGE },
  { name: 'accounts-invite', path: '/admin/member' },
  {
    name: 'accounts-role',
    path: '/admin/member',
    prepare: ({ page, t }) => pressButton(page, new RegExp(`^${t('accounts.form.role')}:`)),
  },
  {
    name: 'accounts-company-picker',
    path: '/admin/member',
    prepare: ({ page, t }) => pressButton(page, new RegExp(`^${t('accounts.company')}:`)),
  },
  {
    name: 'accounts-pending',
    path: '/admin/members',
    prepare: ({ page }) => pressButton(page, /Otávio Nóbrega/),
  },
  {
    name: 'accounts-warnings',
    path: '/admin/members',
    async prepare({ page, t }) {
      await pressButton(page, /Marcos Conceição/);
      await fillField(page, t('common.email'), 'conceicao@example.com');
    },
  },
  {
    name: 'accounts-actions',
    path: '/admin/members',
    async prepare({ page, t }) {
      await pressButton(page, /Caio Reis/);
      await page.getByText(t('accounts.actions.deleteHint')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'accounts-deactivation', path: '/admin/members', prepare: openDeactivation },
  {
    name: 'accounts-deactivated',
    path: '/admin/members',
    async prepare({ page, t }) {
      await openDeactivation({ page, t });
      await pressButton(getSheet(page), t('accounts.deactivation.action'));
      await page.getByText(t('accounts.reactivation.title')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'accounts-import', path: '/admin/import' },
  {
    name: 'accounts-import-preview',
    path: '/admin/import',
    async prepare({ page, t }) {
      await pickCsvFile(page, t('accounts.import.pick'));
      await page.getByRole('switch').waitFor();
    },
  },
  {
    name: 'accounts-import-invalid',
    path: '/admin/import',
    async prepare({ page, t }) {
      await pickCsvFile(page, t('accounts.import.pick'), INVALID_CSV);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'companies',
    path: '/admin/companies',
    queryPath: '/companies',
    emptyResponse: EMPTY_PAGE,
  },
  {
    name: 'companies-form',
    path: '/admin/companies',
    prepare: ({ page }) => pressButton(page, /Nuvem Contábil/),
  },
  {
    name: 'companies-deletion',
    async path({ createClient }) {
      const adminClient = await createClient('admin');
      const { id } = await adminClient.post('/companies', { name: 'Ateliê Três Marias' });
      return `/admin/company?companyId=${id}`;
    },
    prepare: ({ page, t }) => pressButton(page, t('accounts.companies.delete')),
  },
].map((scene) => ({ ...scene, account: 'admin' }));
