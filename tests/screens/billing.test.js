import { screen } from '@testing-library/react-native';
import { OverdueBanner } from '../../src/features/invoices/OverdueBanner';
import { BillingScreen } from '../../src/screens/billing/BillingScreen';
import { InvoiceScreen } from '../../src/screens/billing/InvoiceScreen';
import { InvoicesScreen } from '../../src/screens/billing/InvoicesScreen';
import { StatementScreen } from '../../src/screens/billing/StatementScreen';
import { buildMember } from '../factories/account';
import { buildInvoice, buildInvoicePage, buildStatement, SLIP_LINE } from '../factories/billing';
import { pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

const NO_SLIP_MESSAGE = 'No slip available, contact reception';

describe('BillingScreen', () => {
  const renderBilling = (invoicePage, params) =>
    renderScreen(BillingScreen, {
      params,
      responses: { 'GET /invoices': invoicePage, 'GET /statement': buildStatement() },
    });

  it('requests the filter that a link selects', async () => {
    const { server } = await renderBilling(buildInvoicePage([]), { filter: 'overdue' });

    expect(server.getRequests('GET /invoices')[0].params.state).toBe('overdue');
  });

  it("shows the server's overdue total, not the sum of the loaded page", async () => {
    const invoices = [buildInvoice({ state: 'overdue', dueDate: '2026-12-15' })];

    await renderBilling(buildInvoicePage(invoices, { overdueTotalCents: 123456, overdueCount: 2 }));

    expect(screen.getByText('R$ 1.234,56')).toBeVisible();
  });

  it.each([
    [{ dueDate: '2027-01-15' }, 'Due 15 Jan'],
    [{ dueDate: '2027-01-12' }, 'Due today'],
    [{ state: 'overdue', dueDate: '2026-12-15' }, '28 days late'],
    [{ state: 'paid', paidOn: '2026-12-30' }, 'Paid 30 Dec 2026'],
    [{ state: 'void' }, 'Nothing to pay'],
  ])('describes an invoice with %j as "%s"', async (values, expectedText) => {
    await renderBilling(buildInvoicePage([buildInvoice(values)]));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('leads from an empty list to the statement', async () => {
    await renderBilling(buildInvoicePage([]));

    await pressControl('See the statement');

    expect(screen.getByText('14:00–15:30 · Room')).toBeVisible();
  });
});

it('InvoicesScreen lists the invoices of the member that staff opened', async () => {
  const { server } = await renderScreen(InvoicesScreen, {
    member: buildMember({ role: 'staff' }),
    params: { memberId: 'member-2', memberName: 'Caio Reis' },
    responses: { 'GET /invoices': buildInvoicePage([]) },
  });

  expect(server.getRequests('GET /invoices')[0].params.memberId).toBe('member-2');
});

it('OverdueBanner opens the overdue invoices', async () => {
  const { getNavigations } = await renderScreen(() => (
    <OverdueBanner overdue={{ invoiceCount: 1, totalCents: 48650 }} />
  ));

  await pressControl(/486,50 overdue · 1 invoice/);

  expect(getNavigations()).toEqual([
    { name: 'Billing', params: { section: 'invoices', filter: 'overdue' } },
  ]);
});

describe('StatementScreen', () => {
  it('shares the selected month as a CSV file', async () => {
    const { server, services } = await renderScreen(StatementScreen, {
      responses: {
        'GET /statement': buildStatement(),
        'GET /statement/export': () => [200, new ArrayBuffer(1), { 'content-type': 'text/csv' }],
      },
    });
    await pressControl('Previous month');

    await pressControl('Share as a spreadsheet (CSV)');

    expect(server.getRequests('GET /statement/export')[0].params.month).toBe('2026-12');
    expect(services.files.shareFile.mock.lastCall[0].fileName).toBe('statement-2026-12.csv');
  });

  it('leads from an empty current month to the rooms', async () => {
    const { getNavigations } = await renderScreen(StatementScreen, {
      responses: { 'GET /statement': buildStatement({ lines: [], totalCents: 0 }) },
    });

    await pressControl('See rooms');

    expect(getNavigations()).toEqual([{ name: 'Rooms' }]);
  });

  it('shows no total for a month that failed to load', async () => {
    const { server } = await renderScreen(StatementScreen, {
      responses: { 'GET /statement': buildStatement() },
    });
    server.setResponse('GET /statement', refuseWith(500));

    await pressControl('Previous month');

    expect(screen.getByText('We could not load the statement')).toBeVisible();
    expect(screen.queryByText(/R\$/)).toBeNull();
  });
});

describe('InvoiceScreen', () => {
  const renderInvoice = (values, { member, responses } = {}) =>
    renderScreen(InvoiceScreen, {
      member,
      params: { invoiceId: 'invoice-1' },
      responses: { 'GET /invoices/invoice-1': buildInvoice(values), ...responses },
    });

  it.each([
    [/34191\.23454 67890\.123457 67890\.000010 9 17180000058830/, SLIP_LINE],
    [/Paste the code/, '000201pix'],
  ])('copies the row %s as %s', async (rowName, expectedText) => {
    const { services } = await renderInvoice();

    await pressControl(rowName);

    expect(services.clipboard.copyText).toHaveBeenCalledWith(expectedText);
  });

  it('shows the Pix QR code', async () => {
    await renderInvoice();

    await pressControl('Pix QR code');

    expect(screen.getByRole('img', { name: 'Pix QR code' })).toBeVisible();
  });

  it('names the amount of a slip that was reissued with interest', async () => {
    await renderInvoice({ state: 'overdue', dueDate: '2026-12-15', totalCents: 57000 });

    expect(screen.getByText('Slip reissued with interest: R$ 588,30')).toBeVisible();
  });

  it('offers no second copy without a slip', async () => {
    await renderInvoice({ slip: null, slipBarcode: null });

    expect(screen.getByText(NO_SLIP_MESSAGE)).toBeVisible();
    expect(screen.queryByText('Second copy of slip')).toBeNull();
  });

  it('does not tell reception to contact reception', async () => {
    await renderInvoice({ slip: null }, { member: buildMember({ role: 'staff' }) });

    expect(screen.getByText(/An admin can attach one/)).toBeVisible();
    expect(screen.queryByText(NO_SLIP_MESSAGE)).toBeNull();
  });

  it('names the due date of a paid invoice', async () => {
    await renderInvoice({ state: 'paid', paidOn: '2027-01-08', slip: null, pixCode: null });

    expect(screen.getByText(/due on 15 January 2027/)).toBeVisible();
  });

  it('says that the charges of a void invoice move to a later one', async () => {
    await renderInvoice({ state: 'void', slip: null, pixCode: null });

    expect(screen.getByText(/Its charges move to a later invoice/)).toBeVisible();
  });

  it('opens no share sheet when the download answers 404', async () => {
    const responses = { 'GET /invoices/invoice-1/slip': refuseWith(404) };
    const { services } = await renderInvoice({}, { responses });

    await pressControl('Second copy of slip');

    expect(screen.getByText(NO_SLIP_MESSAGE)).toBeVisible();
    expect(services.files.shareFile).not.toHaveBeenCalled();
  });

  it('disables the second copy when offline', async () => {
    const { goOffline } = await renderInvoice();

    await goOffline();

    expect(screen.getByRole('button', { name: 'Second copy of slip' })).toBeDisabled();
  });

  it.each(['member', 'staff'])('does not offer "Mark as paid" to the role %s', async (role) => {
    await renderInvoice({}, { member: buildMember({ role }) });

    expect(screen.getByText('Invoice 2027-0001')).toBeVisible();
    expect(screen.queryByText('Mark as paid')).toBeNull();
  });
});
