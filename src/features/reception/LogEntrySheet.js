import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime, getFirstName, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  BottomSheet,
  ConfirmActions,
  InlineBanner,
  ListRow,
  RowGroup,
  SwitchRow,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { AlertDetails } from '../alerts/AlertDetails';
import { isMailWaiting } from '../alerts/alertState';
import { useWithdrawAlertMutation } from './api';
import { CollectMailButton } from './CollectMailButton';

function WithdrawalStep({ entry, onCopy, onClose }) {
  const { t } = useTranslation();
  const [shouldCopy, setShouldCopy] = useState(false);
  const withdrawal = useWrite(useWithdrawAlertMutation(), {
    successMessage: t('reception.withdraw.success'),
    onSuccess() {
      onClose();
      if (shouldCopy) onCopy(entry);
    },
  });
  return (
    <>
      <InlineBanner
        tone="orange"
        icon="alert-outline"
        message={t('reception.withdraw.message', { name: getFirstName(entry.memberName) })}
      />
      <RowGroup>
        <SwitchRow
          title={t('reception.withdraw.copy')}
          subtitle={
            entry.hasPhoto
              ? t('reception.withdraw.copyHintWithoutPhoto')
              : t('reception.withdraw.copyHint')
          }
          value={shouldCopy}
          onChange={setShouldCopy}
        />
      </RowGroup>
      <ConfirmActions
        write={withdrawal}
        confirmLabel={t('reception.withdraw.action')}
        dismissLabel={t('reception.withdraw.dismiss')}
        onConfirm={() => withdrawal.submit({ id: entry.id })}
        onClose={onClose}
      />
    </>
  );
}

/**
 * An entry's details and actions. `onCopy(entry)` refills the form with a withdrawn entry.
 * @param {{ entry: import('../../shared/api').Schemas['LogEntryRead'] }} props
 */
export function LogEntrySheet({ entry, today, onCopy, onClose }) {
  const { t } = useTranslation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const recipient = t('common.forMember', { name: entry.memberName });

  if (isWithdrawing) {
    return (
      <BottomSheet
        title={t('reception.withdraw.title')}
        subtitle={joinDetails(entry.from, recipient)}
        onClose={onClose}
      >
        <WithdrawalStep entry={entry} onCopy={onCopy} onClose={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={entry.from} subtitle={recipient} onClose={onClose}>
      <AlertDetails alert={entry} today={today}>
        <ListRow
          icon={entry.readAt ? 'eye-check-outline' : 'eye-off-outline'}
          tone="neutral"
          title={entry.readAt ? t('reception.read') : t('alerts.unread')}
          subtitle={entry.readAt && formatDayAndTime(entry.readAt, today)}
        />
        {entry.phone !== '' && <ListRow icon="phone-outline" tone="neutral" title={entry.phone} />}
      </AlertDetails>
      <WriteFeedback />
      {isMailWaiting(entry) && <CollectMailButton alertId={entry.id} isCompact={false} />}
      <WriteButton
        variant="plainDanger"
        label={t('reception.withdraw.action')}
        onPress={() => setIsWithdrawing(true)}
      />
    </BottomSheet>
  );
}
