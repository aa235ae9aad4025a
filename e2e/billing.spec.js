const fs = require('node:fs/promises');
const { expect, test } = require('./support/fixtures');
const { SLIP_FILE, fillSlipForm, issueInvoice } = require('./support/invoices');
const {
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  selectTab,
} = require('./support/locators');

async function issueInvoiceToNewMember(createClient, dueDate) {
  const { member } = await createClient('newMember');
  return issueInvoice(await createClient('admin'), member.id, { dueDate });
}

/** In the browser preview, a download stands in for the share sheet. */
async function shareFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return download;
}

test('acceptance check 5: overdue invoice', async ({ openApp, createClient }) => {
  await issueInvoiceToNewMember(createClient, '2027-01-11');
  const page = await openApp('newMember');

  await selectTab(page, 'Billing');

  await expect(getButton(page, /December 2026 1 day late/)).toContainText('Overdue');
  await expect(page.getByLabel('Overdue · 1 invoice:')).toContainText('R$ 588,30');
});

test('acceptance check 6: second copy of slip', async ({ openApp, createClient }) => {
  const invoice = await issueInvoiceToNewMember(createClient, '2027-02-10');
  const adminPage = await openApp('admin', `/invoices/${invoice.id}`);
  await pressButton(adminPage, 'Attach slip');
  await fillSlipForm(adminPage, { fileLabel: 'Choose a file', numberLabel: 'Slip number' });
  await pressButton(adminPage, 'Save');
  await expect(getButton(adminPage, 'Replace slip')).toBeVisible();
  const page = await openApp('newMember', `/invoices/${invoice.id}`);

  const download = await shareFile(page, 'Second copy of slip');

  expect(download.suggestedFilename()).toBe(`boleto-${invoice.number}.pdf`);
  expect(await fs.readFile(await download.path())).toEqual(SLIP_FILE.buffer);
});

test('a member shares an overdue slip in 3 taps from Home', async ({ openApp }) => {
  const page = await openApp('member');

  await pressButton(page, /overdue · 1 invoice/);
  await pressButton(page, /November 2026/);
  const download = await shareFile(page, 'Second copy of slip');

  expect(download.suggestedFilename()).toMatch(/^boleto-2026-\d+\.pdf$/);
});

test('an admin closes a month and marks one of its invoices as paid', async ({ openApp }) => {
  const page = await openApp('admin', '/admin/invoices');
  await pressButton(page, 'Close month');
  await expect(getVisibleText(page, 'Due date')).toBeVisible();

  await pressButton(page, 'Close month');
  await pressButton(page, 'Issue invoices');
  await page.getByRole('radio', { name: 'Open' }).click();
  await pressButton(page, /Paula Araújo .* Dec 2026 Due 22 Jan/);
  await pressButton(page, 'Mark as paid');
  await pressButton(getSheet(page), 'Mark as paid');

  await expect(getVisibleText(page, 'Paid 12 Jan')).toBeVisible();
});

test('a row of the month close includes the charges of earlier months', async ({ openApp }) => {
  const page = await openApp('admin', '/admin/month-close?month=2027-01');

  await pressButton(page, /Lia Martins R\$\s170,00/);

  await expect(getVisibleText(page, 'Invoice total').locator('..')).toContainText('R$ 170,00');
});

test('an admin voids an invoice and issues its charges again', async ({
  openApp,
  createClient,
}) => {
  const invoice = await issueInvoiceToNewMember(createClient, '2027-01-11');
  const page = await openApp('admin', `/invoices/${invoice.id}`);
  await pressButton(page, 'Void invoice');
  await pressButton(getSheet(page), 'Void invoice');
  await pressButton(page, 'Issue a new invoice');

  await pressButton(page, 'Issue invoice');

  await expect(getVisibleText(page, 'Due 22 Jan').locator('..')).toContainText('R$ 588,30');
});

test("an admin exports a month's invoices", async ({ openApp }) => {
  const page = await openApp('admin', '/admin/invoices');
  await pressButton(page, 'Export for the accountant');

  const download = await shareFile(page, 'Share spreadsheet');

  expect(await fs.readFile(await download.path(), 'utf8')).toContain('Ana Souza;Souza Advocacia');
});
