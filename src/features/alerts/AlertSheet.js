import { getDay } from '../../shared/format';
import { BottomSheet } from '../../shared/ui';
import { CallBackButton } from '../messages/CallBackButton';
import { AlertDetails } from './AlertDetails';
import { formatAlertTitle } from './alertLabels';
import { isVisitorWaiting } from './alertState';
import { VisitorReply } from './VisitorReply';

/** @param {{ alert: import('../../shared/api').Schemas['AlertRead'] }} props */
export function AlertSheet({ alert, now, onClose }) {
  return (
    <BottomSheet title={formatAlertTitle(alert, now)} onClose={onClose}>
      <AlertDetails alert={alert} today={getDay(now)} />
      {isVisitorWaiting(alert, now) && <VisitorReply alert={alert} />}
      {alert.phone !== '' && <CallBackButton phone={alert.phone} />}
    </BottomSheet>
  );
}
