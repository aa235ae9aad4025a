// Converts between a ManualLine of the API and the values of ManualLineFields.
import { formatAmount, parseAmountToCents } from '../../shared/format';

export const EMPTY_LINE_VALUES = { type: 'charge', label: '', amount: '' };

export function convertLineToValues({ label, amountCents }) {
  return { type: amountCents < 0 ? 'credit' : 'charge', label, amount: formatAmount(amountCents) };
}

/** An amount that is not valid yet counts as zero. */
export function convertValuesToLine({ type, label, amount }) {
  const cents = parseAmountToCents(amount) ?? 0;
  return { label, amountCents: type === 'credit' ? -cents : cents };
}
