import { buildTimestamp } from './account';

export function buildAlert(values) {
  return {
    id: 'alert-1',
    memberId: 'member-1',
    kind: 'call',
    from: 'Cartório Central',
    detail: '',
    phone: '',
    messageId: null,
    hasPhoto: false,
    reply: null,
    replyUntil: null,
    createdAt: buildTimestamp('09:39'),
    readAt: null,
    collectedAt: null,
    ...values,
  };
}

export function buildVisitorAlert(values) {
  const replyUntil = buildTimestamp('10:39');
  return buildAlert({ kind: 'visitor', from: 'Paulo Lima', replyUntil, ...values });
}

export function buildLogEntry(values) {
  return buildAlert({ memberName: 'Ana Souza', ...values });
}

export function buildMessage(values) {
  return {
    id: 'message-1',
    memberId: 'member-1',
    from: 'Dr. Nunes',
    phone: '(11) 3000-0199',
    body: 'The hearing was moved',
    takenBy: 'staff-1',
    createdAt: buildTimestamp('09:12'),
    ...values,
  };
}

export function buildNotice(values) {
  return {
    id: 'notice-1',
    category: 'lecture',
    title: 'Tax reform',
    body: 'In room Ipê',
    eventAt: buildTimestamp('19:00', '2027-01-21'),
    createdBy: 'staff-1',
    createdAt: buildTimestamp('09:00'),
    isUnread: false,
    ...values,
  };
}

export function buildVisitor(values) {
  return {
    id: 'visitor-1',
    memberId: 'member-1',
    memberName: 'Ana Souza',
    name: 'Paulo Lima',
    note: '',
    expectedAt: buildTimestamp('14:00'),
    arrivedAt: null,
    reply: null,
    ...values,
  };
}
