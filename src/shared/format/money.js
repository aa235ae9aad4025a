// "1.234,56" and "1234,56"; then "1,234.56" and "5.50". "1.234" has Brazilian grouping.
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|\d*)\.(\d{0,2})$/,
];

/** Formats the absolute value of `cents` without the currency symbol: "1.234,56". */
export function formatAmount(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const reais = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${reais},${digits.slice(-2)}`;
}

/** "R$ 1.234,56", in every language. */
export function formatCents(cents) {
  return `${cents < 0 ? '−' : ''}R$\u00a0${formatAmount(cents)}`;
}

/** "R$ 90" for whole reais, else as `formatCents`. */
export function formatCompactCents(cents) {
  return formatCents(cents).replace(/,00$/, '');
}

/** Returns the cents of a typed amount, or null if `text` is invalid or ambiguous. */
export function parseAmountToCents(text) {
  const amount = text.replace(/^\s*R?\$/i, '').trim();
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) return null;
  const [, reais, fraction = ''] = match;
  return Number(reais.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}
