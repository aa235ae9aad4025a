const { fillField, pressButton, selectTab } = require('../support/locators');
const { getQueueCard } = require('../support/orders');
const { buildPdfFile, pickPrintFile } = require('../support/printing');

const listStates = {
  queryPath: /^\/(print-jobs|queue-counts)$/,
  emptyResponse: { items: [], nextCursor: null },
};
const formScene = { account: 'member', path: '/print' };
const queueScene = { account: 'staff', path: '/print-queue' };

async function fillForm({ page, t }) {
  const file = buildPdfFile('Contrato de locação.pdf', 1.4);
  await pickPrintFile(page, file, t('printing.file.choose'));
  await pressButton(page, t('common.increase', { label: t('printing.copies') }));
  await page.getByRole('switch').click();
  await fillField(page, t('queues.note'), 'Grampear cada cópia');
}

module.exports = [
  { name: 'print-form', ...formScene, ...listStates },
  { name: 'print-form-filled', ...formScene, prepare: fillForm },
  {
    name: 'print-form-too-large',
    ...formScene,
    prepare: ({ page, t }) =>
      pickPrintFile(page, buildPdfFile('Processo.pdf', 21), t('printing.file.choose')),
  },
  {
    name: 'print-form-failed',
    ...formScene,
    async prepare({ page, t }) {
      await fillForm({ page, t });
      await page.route('**/print-jobs', (route) => route.abort());
      await pressButton(page, new RegExp(t('printing.form.send')));
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'print-queue', ...queueScene, ...listStates },
  {
    name: 'print-queue-ready',
    ...queueScene,
    prepare: ({ page, t }) => selectTab(page, t('queues.views.ready')),
  },
  {
    name: 'print-queue-done',
    account: 'staff',
    async path({ createClient }) {
      const client = await createClient('staff');
      const updates = {
        pending: { state: 'rejected', reason: 'Arquivo com senha' },
        ready: { state: 'collected' },
      };
      for (const [view, update] of Object.entries(updates)) {
        const { items } = await client.get(`/print-jobs?view=${view}`);
        await client.patch(`/print-jobs/${items[0].id}`, update);
      }
      return '/print-queue?view=done_today';
    },
  },
  {
    name: 'print-queue-pages',
    ...queueScene,
    prepare: ({ page, t }) => pressButton(page, t('printing.queue.moveTo.ready')),
  },
  {
    name: 'print-queue-reject',
    ...queueScene,
    prepare: ({ page, t }) =>
      pressButton(getQueueCard(page, 'Paula Araújo'), t('printing.queue.reject')),
  },
];
