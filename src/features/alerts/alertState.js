import { isBefore } from 'date-fns/isBefore';

/** Returns the alert's kind, or "message" for the call alert of a message. */
export function getEntryType(alert) {
  return alert.messageId ? 'message' : alert.kind;
}

export function isAlertUnread(alert) {
  return alert.readAt === null;
}

export function isVisitorWaiting(alert, now) {
  return alert.replyUntil !== null && isBefore(now, alert.replyUntil);
}

export function isMailWaiting(alert) {
  return alert.kind === 'mail' && alert.collectedAt === null;
}
