import { buildTimestamp } from './account';

const QUEUE_ENTRY = {
  memberId: 'member-1',
  memberName: 'Ana Souza',
  note: '',
  state: 'sent',
  createdAt: buildTimestamp('09:32'),
  updatedAt: buildTimestamp('09:32'),
};

export function buildItem(values) {
  return {
    id: 'item-1',
    name: 'Espresso',
    priceCents: 600,
    icon: 'coffee',
    active: true,
    ...values,
  };
}

export function buildOrder(values) {
  const line = { itemId: 'item-1', name: 'Espresso', icon: 'coffee', qty: 2, priceCents: 600 };
  return { ...QUEUE_ENTRY, id: 'order-1', lines: [line], totalCents: 1200, ...values };
}

export function buildPrintJob(values) {
  return {
    ...QUEUE_ENTRY,
    id: 'job-1',
    fileName: 'Procuração.pdf',
    fileType: 'pdf',
    pages: 6,
    copies: 3,
    color: false,
    duplex: false,
    pagePriceCents: 50,
    priceCents: 900,
    reason: null,
    ...values,
  };
}

export function buildQueueCounts(values) {
  return { openOrderCount: 1, pendingPrintJobCount: 1, readyPrintJobCount: 0, ...values };
}
