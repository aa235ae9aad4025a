/** Adds the punctuation of a CPF or a CNPJ to a stored tax id. */
export function formatTaxId(taxId) {
  return taxId
    .replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4')
    .replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');
}
