const path = require('node:path');
const { pickMember } = require('../support/frontDesk');
const { fillField, getButton, pickFile, pressButton, selectTab } = require('../support/locators');

const PHOTO_PATH = path.resolve(__dirname, '../../src/assets/icon.png');
const emptyResponse = { items: [], nextCursor: null };
const alerts = { account: 'member', path: '/alerts' };
const log = { account: 'staff', path: '/log' };

function selectEntryType(page, t, entryType) {
  return page.getByRole('radio', { name: t(`reception.types.${entryType}`) }).click();
}

async function fillMailWithPhoto({ page, t }) {
  await selectEntryType(page, t, 'mail');
  await pickMember(page, 'Ana Souza');
  await fillField(page, t('reception.form.from.mail'), 'Editora Forense');
  await pickFile(page, t('reception.photo.sources.library'), PHOTO_PATH);
  await page.getByText(t('reception.photo.attached')).waitFor();
}

module.exports = [
  { ...alerts, name: 'alerts', queryPath: '/alerts' },
  { ...alerts, name: 'alerts-empty', account: 'newMember' },
  {
    ...alerts,
    name: 'alerts-replied',
    prepare: ({ page, t }) => pressButton(page, t('alerts.replies.fiveMinutes')),
  },
  { ...alerts, name: 'alerts-visitor', prepare: ({ page }) => pressButton(page, /Paulo Lima/) },
  { ...alerts, name: 'alerts-message', prepare: ({ page }) => pressButton(page, /Dr\. Nunes/) },
  { ...alerts, name: 'alerts-mail', prepare: ({ page }) => pressButton(page, /Correios/) },
  { name: 'messages', account: 'member', path: '/messages', queryPath: '/messages', emptyResponse },
  {
    name: 'messages-no-match',
    account: 'member',
    path: '/messages',
    async prepare({ page, t }) {
      await page.getByRole('searchbox').fill('inventário');
      await page.getByText(t('messages.noMatch')).waitFor();
    },
  },
  { ...log, name: 'log', queryPath: '/alerts/today', emptyResponse },
  {
    ...log,
    name: 'log-call',
    async prepare({ page, t }) {
      await pickMember(page, 'Ana Souza');
      await fillField(page, t('reception.form.from.call'), 'Cartório Central');
    },
  },
  {
    ...log,
    name: 'log-message-invalid',
    async prepare({ page, t }) {
      await selectEntryType(page, t, 'message');
      await pressButton(page, t('reception.form.submit'));
    },
  },
  {
    ...log,
    name: 'log-member-search',
    async prepare({ page, t }) {
      await selectEntryType(page, t, 'mail');
      await page.getByRole('searchbox').fill('Souza');
      await getButton(page, /^Ana Souza/).waitFor();
    },
  },
  { ...log, name: 'log-mail-photo', prepare: fillMailWithPhoto },
  {
    ...log,
    name: 'log-entry',
    async prepare({ page, t }) {
      await fillMailWithPhoto({ page, t });
      await pressButton(page, t('reception.form.submitFor', { name: 'Ana' }));
      await pressButton(page, /Editora Forense/);
      await page.getByLabel(t('alerts.mail.photo')).waitFor();
    },
  },
  {
    ...log,
    name: 'log-withdraw',
    async prepare({ page, t }) {
      await pressButton(page, /Cartório Central/);
      await pressButton(page, t('reception.withdraw.action'));
    },
  },
  {
    ...log,
    name: 'log-visitors-arrived',
    async prepare({ page, t }) {
      await selectTab(page, t('reception.sections.visitors'));
      await pressButton(page, t('visitors.today.recordArrival', { name: 'Caio' }));
    },
  },
  ...Object.entries({ mail: '/alerts/mail', visitors: '/visitors/today' }).map(
    ([section, queryPath]) => ({
      ...log,
      name: `log-${section}`,
      prepare: ({ page, t }) => selectTab(page, t(`reception.sections.${section}`)),
      queryPath,
      emptyResponse,
    }),
  ),
];
