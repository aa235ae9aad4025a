const { pickFile } = require('./locators');

const MEMBERS_CSV = [
  'Associados - janeiro',
  'Nome;E-mail;Telefone;Empresa;Plano',
  'Inês Gonçalves;ines@example.com;(11) 90000-0201;Ateliê Três Marias;Flex',
  'João Brandão;joao@example.com;(11) 90000-0202;Nuvem Contábil;Fixo',
  'Sérgio Tanaka;sergio@example.com;;;Flex',
  'Ana Souza;ana@example.com;;Souza Advocacia;Fixo',
].join('\r\n');

/** Picks `text` as a CSV file in the encoding that Excel uses on Windows. */
async function pickCsvFile(page, buttonName, text = MEMBERS_CSV) {
  const buffer = Buffer.from(text, 'latin1');
  await pickFile(page, buttonName, { name: 'associados.csv', mimeType: 'text/csv', buffer });
}

module.exports = { pickCsvFile };
