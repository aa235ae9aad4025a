import { addDays } from '../../shared/format';

const PAYMENT_TERM_DAYS = 10;

export function getDefaultDueDate(today) {
  return addDays(today, PAYMENT_TERM_DAYS);
}
