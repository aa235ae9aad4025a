const fs = require('node:fs/promises');
const { expect, test } = require('./support/fixtures');
const {
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  selectTab,
} = require('./support/locators');
const { getQueueCard } = require('./support/orders');
const { buildPdfFile, pickPrintFile } = require('./support/printing');

test('acceptance check 7: oversized print file', async ({ openApp }) => {
  const page = await openApp('member', '/print');
  const uploadUrls = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/print-jobs'))
      uploadUrls.push(request.url());
  });

  await pickPrintFile(page, buildPdfFile('Processo.pdf', 25));

  await expect(page.getByRole('alert')).toContainText('too large (25 MB). The limit is 20 MB.');
  await expect(getButton(page, /^Send to print/)).toBeDisabled();
  expect(uploadUrls).toEqual([]);
});

test('an uploaded file is opened, counted, collected and charged', async ({ openApp }) => {
  const file = buildPdfFile('Procuração.pdf', 0.01);
  const memberPage = await openApp('newMember', '/print');
  await pickPrintFile(memberPage, file);
  await pressButton(memberPage, 'More: Copies');
  await pressButton(memberPage, /^Send to print/);
  await expect(getVisibleText(memberPage, 'Sent')).toBeVisible();
  const staffPage = await openApp('staff', '/print-queue');
  const card = getQueueCard(staffPage, 'Bruno Alves');

  const [download] = await Promise.all([
    staffPage.waitForEvent('download'),
    pressButton(card, /Procuração\.pdf/),
  ]);
  await pressButton(card, 'Start printing');
  await pressButton(card, 'Mark ready');
  await fillField(getSheet(staffPage), 'Pages in one copy', '3');
  await pressButton(getSheet(staffPage), 'Mark ready');
  await selectTab(staffPage, 'Ready');
  await pressButton(card, 'Mark collected');

  await expect(getVisibleText(staffPage, 'R$ 3,00 charged to Bruno')).toBeVisible();
  await expect(getVisibleText(memberPage, 'Collected')).toBeVisible();
  expect(await fs.readFile(await download.path())).toEqual(file.buffer);
});
