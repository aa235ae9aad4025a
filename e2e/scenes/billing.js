const { fillSlipForm, issueInvoice } = require('../support/invoices');
const { getButton, getSheet, pressButton } = require('../support/locators');

const EMPTY_PAGE = { items: [], nextCursor: null, overdueTotalCents: 0, overdueCount: 0 };

function buildPressStep(labelKey) {
  return ({ page, t }) => pressButton(page, t(labelKey));
}

/** Returns a scene's `path`: `prefix` and the id of the first invoice that matches `params`. */
function findInvoicePath(params, prefix = '/invoices/') {
  return async ({ createClient }) => {
    const { items } = await (await createClient('admin')).get('/invoices', { params });
    return prefix + items[0].id;
  };
}

function findMemberPath(path) {
  return async ({ createClient }) => {
    const { member } = await createClient('member');
    return `${path}?${new URLSearchParams({ memberId: member.id, memberName: member.name })}`;
  };
}

function issueOverdueInvoicePath(prefix) {
  return async ({ createClient }) => {
    const { member } = await createClient('newMember');
    const values = { dueDate: '2027-01-05', amountCents: 57000 };
    return prefix + (await issueInvoice(await createClient('admin'), member.id, values)).id;
  };
}

async function submitHigherSlip({ page, t }) {
  await fillSlipForm(page, {
    fileLabel: t('invoices.slipForm.chooseFile'),
    numberLabel: t('invoices.slip.number'),
  });
  await pressButton(page, t('common.save'));
  await getSheet(page).waitFor();
}

const findOverdueInvoicePath = findInvoicePath({ q: 'Ana Souza', state: 'overdue' });
const findPaidInvoicePath = findInvoicePath({ q: 'Ana Souza', state: 'paid' });

const memberScenes = [
  {
    name: 'invoices',
    path: '/billing',
    queryPath: '/invoices',
    emptyResponse: EMPTY_PAGE,
  },
  { name: 'invoice', path: findOverdueInvoicePath, queryPath: /^\/invoices\/./ },
  {
    name: 'invoice-pix',
    path: findOverdueInvoicePath,
    prepare: buildPressStep('invoices.pix.qrCode'),
  },
  { name: 'invoice-open', path: findInvoicePath({ q: 'Ana Souza', state: 'open' }) },
  { name: 'invoice-paid', path: findPaidInvoicePath },
  { name: 'invoice-no-slip', account: 'newMember', path: issueOverdueInvoicePath('/invoices/') },
  {
    name: 'statement',
    path: '/billing?section=statement',
    queryPath: '/statement',
    emptyResponse: { month: '2027-01', lines: [], categories: [], totalCents: 0 },
  },
];

const staffScenes = [
  { name: 'charge-form', path: findMemberPath('/charge') },
  { name: 'invoices-staff', path: findMemberPath('/invoices') },
  { name: 'invoice-staff-no-slip', path: findInvoicePath({ awaitingSlip: true }) },
  { name: 'statement-staff', path: findMemberPath('/statement') },
];

const adminScenes = [
  {
    name: 'charge-form-credit',
    path: findMemberPath('/charge'),
    prepare: ({ page, t }) => page.getByRole('tab', { name: t('charges.types.credit') }).click(),
  },
  {
    name: 'charge-form-invalid',
    path: '/charge',
    prepare: buildPressStep('charges.submit.charge'),
  },
  {
    name: 'invoices-admin',
    path: '/admin/invoices',
    queryPath: '/invoices',
    emptyResponse: EMPTY_PAGE,
  },
  { name: 'invoices-admin-overdue', path: '/admin/invoices?filter=overdue' },
  { name: 'invoices-admin-no-slip', path: '/admin/invoices?filter=awaitingSlip' },
  {
    name: 'invoices-month',
    path: '/admin/invoices',
    prepare: buildPressStep('invoices.admin.chooseMonth'),
  },
  {
    name: 'invoices-export',
    path: '/admin/invoices',
    prepare: buildPressStep('invoices.export.title'),
  },
  { name: 'invoice-admin', path: findOverdueInvoicePath },
  {
    name: 'invoice-payment',
    path: findOverdueInvoicePath,
    prepare: buildPressStep('invoices.changes.payment.action'),
  },
  {
    name: 'invoice-void',
    path: findOverdueInvoicePath,
    prepare: buildPressStep('invoices.changes.void.action'),
  },
  {
    name: 'invoice-voided',
    async path({ createClient }) {
      const invoicePath = await findOverdueInvoicePath({ createClient });
      await (await createClient('admin')).delete(invoicePath);
      return invoicePath;
    },
  },
  {
    name: 'invoice-reversal',
    path: findPaidInvoicePath,
    prepare: buildPressStep('invoices.changes.reversal.action'),
  },
  { name: 'invoice-form', path: findMemberPath('/admin/invoice') },
  { name: 'invoice-form-no-member', path: '/admin/invoice' },
  {
    name: 'invoice-form-edit',
    path: findInvoicePath({ q: 'Ana Souza', state: 'open' }, '/admin/invoice?invoiceId='),
  },
  { name: 'invoice-slip-form', path: findInvoicePath({ awaitingSlip: true }, '/admin/slip/') },
  {
    name: 'invoice-slip-form-interest',
    path: issueOverdueInvoicePath('/admin/slip/'),
    prepare: submitHigherSlip,
  },
  {
    name: 'invoice-interest',
    path: issueOverdueInvoicePath('/invoices/'),
    async prepare({ page, t }) {
      await pressButton(page, t('invoices.slipForm.attach'));
      await submitHigherSlip({ page, t });
      await pressButton(page, t('invoices.slipForm.interest.confirm'));
      await getButton(page, t('invoices.slipForm.replace')).waitFor();
    },
  },
  {
    name: 'month-close',
    path: '/admin/month-close',
    queryPath: '/billing-runs/preview',
  },
  { name: 'month-close-warnings', path: '/admin/month-close?month=2027-01' },
  { name: 'month-close-done', path: '/admin/month-close?month=2026-11' },
  {
    name: 'month-close-confirm',
    path: '/admin/month-close',
    prepare: buildPressStep('invoices.close.action'),
  },
];

module.exports = [
  ...memberScenes.map((scene) => ({ account: 'member', ...scene })),
  ...staffScenes.map((scene) => ({ account: 'staff', ...scene })),
  ...adminScenes.map((scene) => ({ account: 'admin', ...scene })),
];
