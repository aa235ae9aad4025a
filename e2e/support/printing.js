const { pickFile } = require('./locators');

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns a file with a PDF header and no pages. */
function buildPdfFile(name, megabytes) {
  const buffer = Buffer.alloc(Math.floor(megabytes * BYTES_PER_MEGABYTE), ' ');
  buffer.write('%PDF-1.7\n');
  return { name, mimeType: 'application/pdf', buffer };
}

async function pickPrintFile(page, file, buttonText = 'Choose a file') {
  await pickFile(page, new RegExp(buttonText), file);
}

module.exports = { buildPdfFile, pickPrintFile };
