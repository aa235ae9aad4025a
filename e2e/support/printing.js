const { pressButton } = require('./locators');

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns a file with a PDF header and no pages. */
function buildPdfFile(name, megabytes) {
  const buffer = Buffer.alloc(Math.floor(megabytes * BYTES_PER_MEGABYTE), ' ');
  buffer.write('%PDF-1.7\n');
  return { name, mimeType: 'application/pdf', buffer };
}

async function choosePrintFile(page, file, buttonText = 'Choose a file') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, new RegExp(buttonText)),
  ]);
  await fileChooser.setFiles(file);
}

module.exports = { buildPdfFile, choosePrintFile };
