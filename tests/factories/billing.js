import { buildPage, buildTimestamp } from './account';

export const SLIP_LINE = '34191234546789012345767890000010917180000058830';

export function buildCharge(values) {
  return {
    id: 'charge-1',
    kind: 'reservation',
    category: 'rooms',
    refId: null,
    label: 'Ipê, 1 h 30',
    kindLabel: 'Room',
    quantity: 90,
    isCoveredByPackage: false,
    amountCents: 58830,
    occurredAt: buildTimestamp('15:30', '2027-01-11'),
    ...values,
  };
}

export function buildStatement(values) {
  return {
    month: '2027-01',
    lines: [buildCharge()],
    categories: [{ category: 'rooms', totalCents: 58830 }],
    totalCents: 58830,
    ...values,
  };
}

export function buildInvoice(values) {
  return {
    id: 'invoice-1',
    memberId: 'member-1',
    memberName: 'Ana Souza',
    payerName: 'Souza Advocacia',
    payerTaxId: '12ABC34501DE35',
    number: '2027-0001',
    month: '2026-12',
    totalCents: 58830,
    state: 'open',
    issuedAt: buildTimestamp('09:00', '2027-01-01'),
    dueDate: '2027-01-15',
    paidOn: null,
    slipBarcode: SLIP_LINE,
    lines: [buildCharge({ isEditable: false })],
    slip: { fileName: 'boleto-2027-0001.pdf', amountCents: 58830, dueDate: '2027-02-10' },
    pixCode: '000201pix',
    ...values,
  };
}

export function buildInvoicePage(invoices, values) {
  return buildPage(invoices, { overdueTotalCents: 0, overdueCount: 0, ...values });
}

export function buildBillingPreview(values) {
  const warningCounts = { flaggedSessionCount: 0, uncollectedPrintCount: 0 };
  const member = { id: 'member-1', name: 'Ana Souza', companyName: null, totalCents: 58830 };
  return buildPage([{ ...member, ...warningCounts }], {
    invoiceCount: 1,
    totalCents: 58830,
    lastRun: null,
    ...warningCounts,
    ...values,
  });
}
