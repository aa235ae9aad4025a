import { i18n } from '../../shared/i18n';

const STATE_TONES = {
  sent: 'blue',
  printing: 'orange',
  ready: 'green',
  collected: 'neutral',
  rejected: 'red',
};

export function buildPrintJobBadge({ state }) {
  return { label: i18n.t(`printing.states.${state}`), tone: STATE_TONES[state] };
}

/** "6 pages × 3 copies", or "3 copies" until the pages are counted. */
export function formatPrintQuantity({ pages, copies }) {
  const copyCount = i18n.t('printing.copyCount', { count: copies });
  return pages ? `${i18n.t('printing.pageCount', { count: pages })} × ${copyCount}` : copyCount;
}
