const { fillField, pickFile } = require('./locators');

const SLIP_AMOUNT_CENTS = 58830;
const SLIP_NUMBER = '34191.23454 67890.123457 67890.000010 9 17180000058830';
const SLIP_FILE = {
  name: 'boleto.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7 slip'),
};

/** Issues December's invoice. Its total is SLIP_AMOUNT_CENTS for a member without charges. */
function issueInvoice(adminClient, memberId, { dueDate, amountCents = SLIP_AMOUNT_CENTS }) {
  const lines = [{ label: 'Private desk', amountCents }];
  return adminClient.post('/invoices', { memberId, month: '2026-12', dueDate, lines });
}

async function fillSlipForm(page, { fileLabel, numberLabel }) {
  await pickFile(page, new RegExp(fileLabel), SLIP_FILE);
  await fillField(page, numberLabel, SLIP_NUMBER);
}

module.exports = { SLIP_FILE, fillSlipForm, issueInvoice };
