import { screen } from '@testing-library/react-native';
import { AdminInvoicesScreen } from '../../src/screens/billing/AdminInvoicesScreen';
import { ChargeFormScreen } from '../../src/screens/billing/ChargeFormScreen';
import { InvoiceFormScreen } from '../../src/screens/billing/InvoiceFormScreen';
import { InvoiceScreen } from '../../src/screens/billing/InvoiceScreen';
import { MonthCloseScreen } from '../../src/screens/billing/MonthCloseScreen';
import { SlipFormScreen } from '../../src/screens/billing/SlipFormScreen';
import { ADMIN, buildMember } from '../factories/account';
import {
  buildBillingPreview,
  buildCharge,
  buildInvoice,
  buildInvoicePage,
  SLIP_LINE,
} from '../factories/billing';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

const INVOICE_PARAMS = { invoiceId: 'invoice-1' };
const MEMBER_PARAMS = { memberId: 'member-1', memberName: 'Ana Souza' };
const MEMBER_MONTH_PARAMS = { ...MEMBER_PARAMS, month: '2026-12' };

function renderAsAdmin(Screen, params, responses) {
  return renderScreen(Screen, {
    member: ADMIN,
    params,
    responses: { 'GET /invoices/invoice-1': buildInvoice(), ...responses },
  });
}

async function enterCredit(label, amount) {
  await pressControl('Credit', 'tab');
  await fillField('Description', label);
  await fillField('Amount', amount);
}

describe('ChargeFormScreen', () => {
  const renderAsStaff = () =>
    renderScreen(ChargeFormScreen, {
      member: buildMember({ role: 'staff' }),
      params: MEMBER_PARAMS,
      responses: { 'POST /charges': buildCharge() },
    });

  it('charges for a suggested service', async () => {
    const { server } = await renderAsStaff();
    await pressControl('Scanning', 'radio');
    await fillField('Amount', '5,50');

    await pressControl('Add charge');

    expect(server.getRequests('POST /charges').map(({ body }) => body)).toEqual([
      { memberId: 'member-1', label: 'Scanning', amountCents: 550 },
    ]);
  });

  it('sends a credit with the month that it counts in', async () => {
    const { server } = await renderAsAdmin(ChargeFormScreen, MEMBER_PARAMS, {
      'POST /charges': buildCharge(),
    });
    await enterCredit('Waiver', '30');
    await pressControl('Counts in: January 2027');
    await pressControl('December 2026', 'radio');

    await pressControl('Add credit');

    expect(server.getRequests('POST /charges').map(({ body }) => body)).toEqual([
      { memberId: 'member-1', label: 'Waiver', amountCents: -3000, month: '2026-12' },
    ]);
  });

  it('offers no credit to staff', async () => {
    await renderAsStaff();

    expect(screen.getByLabelText('Amount')).toBeVisible();
    expect(screen.queryByText('Credit')).toBeNull();
  });

  it('asks for the member when it was opened without one', async () => {
    await renderAsAdmin(ChargeFormScreen);
    await enterCredit('Discount', '30');

    await pressControl('Add credit');

    expect(screen.getByText('Choose a member.')).toBeVisible();
  });
});

describe('AdminInvoicesScreen', () => {
  const renderList = () =>
    renderAsAdmin(AdminInvoicesScreen, undefined, {
      'GET /invoices': buildInvoicePage([buildInvoice()]),
      'GET /invoices/export': () => [200, new ArrayBuffer(1), { 'content-type': 'text/csv' }],
    });

  it('opens the slip form from a row of "No slip yet"', async () => {
    const { getNavigations } = await renderList();
    await pressControl('No slip yet', 'radio');

    await pressControl(/Attach slip/);

    expect(getNavigations()).toEqual([{ name: 'SlipForm', params: INVOICE_PARAMS }]);
  });

  it('combines the search, the month and "No slip yet"', async () => {
    const { server } = await renderList();

    await fillField('Name, company or number', 'souza');
    await pressControl('No slip yet', 'radio');
    await pressControl('Choose month');
    await pressControl('November 2026', 'radio');

    expect(server.getRequests('GET /invoices').at(-1).params).toMatchObject({
      q: 'souza',
      awaitingSlip: true,
      month: '2026-11',
    });
  });

  it('exports the previous month by default', async () => {
    const { services } = await renderList();
    await pressControl('Export for the accountant');

    await pressControl('Share spreadsheet');

    expect(services.files.shareFile.mock.lastCall[0].fileName).toBe('invoices-2026-12.csv');
  });
});

describe('InvoiceScreen', () => {
  it('marks the invoice as paid on the picked date', async () => {
    const route = 'POST /invoices/invoice-1/payment';
    const { server } = await renderAsAdmin(InvoiceScreen, INVOICE_PARAMS, { [route]: {} });
    await pressControl('Mark as paid');
    await pressControl(/^Payment date/);
    await pressControl('8 January 2027', 'radio');

    await pressControl('Mark as paid');

    expect(server.getRequests(route)[0].body).toEqual({
      paidOn: '2027-01-08',
      expectedTotalCents: 58830,
    });
  });

  it.each([
    ['Void invoice', {}, 'DELETE /invoices/invoice-1'],
    [
      'Reverse payment',
      { state: 'paid', paidOn: '2027-01-08' },
      'DELETE /invoices/invoice-1/payment',
    ],
  ])('sends "%s" only after its confirmation', async (actionName, values, route) => {
    const { server } = await renderAsAdmin(InvoiceScreen, INVOICE_PARAMS, {
      'GET /invoices/invoice-1': buildInvoice(values),
      [route]: {},
    });
    await pressControl(actionName);
    expect(server.getRequests(route)).toHaveLength(0);

    await pressControl(actionName);

    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('opens a new invoice for the member and month of a void one', async () => {
    const { getNavigations } = await renderAsAdmin(InvoiceScreen, INVOICE_PARAMS, {
      'GET /invoices/invoice-1': buildInvoice({ state: 'void', slip: null, pixCode: null }),
    });

    await pressControl('Issue a new invoice');

    expect(getNavigations()).toEqual([{ name: 'InvoiceForm', params: MEMBER_MONTH_PARAMS }]);
  });
});

describe('InvoiceFormScreen', () => {
  it('previews the month that it was opened for', async () => {
    const { server } = await renderAsAdmin(InvoiceFormScreen, MEMBER_MONTH_PARAMS, {
      'GET /invoices/preview': { lines: [], totalCents: 0 },
    });

    expect(server.getRequests('GET /invoices/preview')[0].params.month).toBe('2026-12');
  });

  it('issues an invoice for the total on screen', async () => {
    const { server } = await renderAsAdmin(InvoiceFormScreen, MEMBER_PARAMS, {
      'GET /invoices/preview': { lines: [buildCharge()], totalCents: 58830 },
      'POST /invoices': buildInvoice(),
    });
    await pressControl('Add a charge or credit');
    await enterCredit('Discount', '88,30');

    await pressControl('Issue invoice');

    expect(server.getRequests('POST /invoices')[0].body).toEqual({
      memberId: 'member-1',
      month: '2027-01',
      dueDate: '2027-01-22',
      lines: [{ label: 'Discount', amountCents: -8830 }],
      expectedTotalCents: 50000,
    });
  });

  it('saves the editable lines that remain', async () => {
    const lines = [
      buildCharge({ isEditable: false }),
      buildCharge({ id: 'charge-2', label: 'Locker', amountCents: 4500, isEditable: true }),
      buildCharge({ id: 'charge-3', label: 'Discount', amountCents: -1000, isEditable: true }),
    ];
    const { server } = await renderAsAdmin(InvoiceFormScreen, INVOICE_PARAMS, {
      'GET /invoices/invoice-1': buildInvoice({ lines }),
      'PATCH /invoices/invoice-1': buildInvoice(),
    });
    await pressControl('Remove');

    await pressControl('Save changes');

    expect(server.getRequests('PATCH /invoices/invoice-1')[0].body).toEqual({
      dueDate: '2027-01-15',
      lines: [{ label: 'Locker', amountCents: 4500 }],
    });
  });
});

describe('SlipFormScreen', () => {
  const route = 'PUT /invoices/invoice-1/slip';

  const getSentConfirmations = (server) =>
    server.getRequests(route).map(({ body }) => body.get('confirmHigherAmount'));

  async function submitRefusedSlip(code) {
    const message = 'This slip is for R$ 600,00, but the invoice is for R$ 588,30.';
    const rendered = await renderAsAdmin(SlipFormScreen, INVOICE_PARAMS, {
      [route]: refuseWith(422, { code, message, fields: { slipBarcode: message } }),
    });
    const file = { name: 'boleto.pdf', uri: 'file:///boleto.pdf', sizeBytes: 900, formPart: 'pdf' };
    rendered.services.files.pickDocument.mockResolvedValue(file);
    await pressControl(/Choose a file/);
    await fillField('Slip number', SLIP_LINE);
    await pressControl('Save');
    return rendered;
  }

  it('sends nothing without a file', async () => {
    const { server } = await renderAsAdmin(SlipFormScreen, INVOICE_PARAMS);
    await fillField('Slip number', SLIP_LINE);

    await pressControl('Save');

    expect(screen.getByText('This is required.')).toBeVisible();
    expect(server.getRequests(route)).toEqual([]);
  });

  it('shows a wrong amount beside the number, with no way to confirm it', async () => {
    await submitRefusedSlip('slip_amount_mismatch');

    expect(screen.getByText(/This slip is for/)).toBeVisible();
    expect(screen.queryByText('Yes, attach it')).toBeNull();
  });

  it('sends a higher amount again once it is confirmed', async () => {
    const { server } = await submitRefusedSlip('slip_amount_unconfirmed');

    await pressControl('Yes, attach it');

    expect(getSentConfirmations(server)).toEqual([null, 'true']);
  });

  it('keeps the confirmation of a higher amount across a retry', async () => {
    const { server } = await submitRefusedSlip('slip_amount_unconfirmed');
    server.setResponse(route, refuseWith(503));
    await pressControl('Yes, attach it');

    await pressControl('Try again');

    expect(getSentConfirmations(server)).toEqual([null, 'true', 'true']);
  });

  it('disables the confirmation of a higher amount when offline', async () => {
    const { goOffline } = await submitRefusedSlip('slip_amount_unconfirmed');

    await goOffline();

    expect(screen.getByRole('button', { name: 'Yes, attach it' })).toBeDisabled();
  });
});

describe('MonthCloseScreen', () => {
  const renderMonthClose = (values) =>
    renderAsAdmin(MonthCloseScreen, undefined, {
      'GET /billing-runs/preview': buildBillingPreview(values),
      'POST /billing-runs': { invoiceCount: 1 },
    });

  it('closes the previous month for the previewed total', async () => {
    const { server } = await renderMonthClose();
    await pressControl('Close month');

    await pressControl('Issue invoices');

    expect(server.getRequests('POST /billing-runs').map(({ body }) => body)).toEqual([
      { month: '2026-12', dueDate: '2027-01-22', expectedTotalCents: 58830 },
    ]);
  });

  it("opens a member's row as the invoice that it would become", async () => {
    const { getNavigations } = await renderMonthClose();

    await pressControl(/Ana Souza/);

    expect(getNavigations()).toEqual([{ name: 'InvoiceForm', params: MEMBER_MONTH_PARAMS }]);
  });

  it.each([
    [/2 missed check-outs/, { name: 'SessionReview' }],
    [
      /1 uncollected print/,
      { name: 'Tabs', params: { screen: 'PrintQueue', params: { view: 'ready' } } },
    ],
  ])('links the warning %s to its list', async (label, expectedNavigation) => {
    const { getNavigations } = await renderMonthClose({
      flaggedSessionCount: 2,
      uncollectedPrintCount: 1,
    });

    await pressControl(label);

    expect(getNavigations()).toEqual([expectedNavigation]);
  });

  it('cannot close a month that has nothing to invoice', async () => {
    await renderMonthClose({ items: [], invoiceCount: 0, totalCents: 0 });

    expect(screen.getByText('Nothing to invoice')).toBeVisible();
    expect(screen.queryByText('Close month')).toBeNull();
  });
});
