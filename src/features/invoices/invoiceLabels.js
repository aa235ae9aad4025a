import { countDaysBetween, formatShortDate } from '../../shared/format';
import { i18n } from '../../shared/i18n';

export const STATE_ICONS = {
  open: { icon: 'receipt-text-outline', tone: 'blue' },
  overdue: { icon: 'receipt-text-outline', tone: 'red' },
  paid: { icon: 'check', tone: 'green' },
  void: { icon: 'cancel', tone: 'neutral' },
};

export function isPayable({ state }) {
  return state === 'open' || state === 'overdue';
}

export function buildInvoiceBadge({ state }) {
  return { label: i18n.t(`invoices.states.${state}`), tone: STATE_ICONS[state].tone };
}

export function formatDueDate(dueDate, today) {
  const context = dueDate < today ? 'past' : undefined;
  return i18n.t('invoices.due', { context, date: formatShortDate(dueDate, today) });
}

/** "Due 15 Jan", "28 days late", "Paid 12 Nov" or "Nothing to pay". */
export function formatPaymentStatus({ state, dueDate, paidOn }, today) {
  if (state === 'void') return i18n.t('invoices.nothingToPay');
  if (state === 'paid') return i18n.t('invoices.paidOn', { date: formatShortDate(paidOn, today) });
  if (state === 'overdue')
    return i18n.t('invoices.daysLate', { count: countDaysBetween(dueDate, today) });
  return dueDate === today ? i18n.t('invoices.dueToday') : formatDueDate(dueDate, today);
}

/** Groups the 47 digits as they are printed on a slip. */
export function formatSlipNumber(digits) {
  return digits.replace(/^(.{5})(.{5})(.{5})(.{6})(.{5})(.{6})(.)/, '$1.$2 $3.$4 $5.$6 $7 ');
}
