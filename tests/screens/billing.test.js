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

  it("shows the server's overdue total, not the sum of the loaded page", async () => {
    const invoices = [buildInvoice({ state: 'overdue', dueDate: '2026-12-15' })];
    const page = buildInvoicePage(invoices, { overdueTotalCents: 123456, overdueCount: 2 });

    const { server } = await renderBilling(page, { filter: 'overdue' });

    expect(server.getRequests('GET /invoices')[0].params.state).toBe('overdue');
    expect(screen.getByText('R$ 1.234,56')).toBeVisible();
    expect(screen.getByText('28 days late')).toBeVisible();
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
