import { i18n } from '../../shared/i18n';
import { getEntryType, isMailWaiting, isVisitorWaiting } from './alertState';

export const ENTRY_ICONS = {
  call: { icon: 'phone-outline', tone: 'blue' },
  visitor: { icon: 'account-outline', tone: 'green' },
  mail: { icon: 'package-variant-closed', tone: 'orange' },
  message: { icon: 'message-text-outline', tone: 'purple' },
};
const REPLY_TONES = { onMyWay: 'green', fiveMinutes: 'orange', notAvailable: 'red' };
export const REPLIES = Object.keys(REPLY_TONES);

export function formatAlertTitle(alert, now) {
  const titleName = isVisitorWaiting(alert, now) ? 'waitingVisitor' : getEntryType(alert);
  return i18n.t(`alerts.titles.${titleName}`, { name: alert.from });
}

export function buildReplyBadge(reply) {
  return { label: i18n.t(`alerts.replies.${reply}`), tone: REPLY_TONES[reply] };
}

export function buildMailBadge(alert) {
  return isMailWaiting(alert)
    ? { label: i18n.t('alerts.mail.waiting'), tone: 'orange' }
    : { label: i18n.t('alerts.mail.collected') };
}
