import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  BottomSheet,
  ConfirmActions,
  InlineBanner,
  Text,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { useWithdrawNoticeMutation } from './api';
import { EventTime } from './EventTime';
import { formatNoticeSubtitle } from './noticeLabels';

function WithdrawalStep({ noticeId, onClose }) {
  const { t } = useTranslation();
  const withdrawal = useWrite(useWithdrawNoticeMutation(), {
    successMessage: t('notices.withdraw.success'),
    onSuccess: onClose,
  });
  return (
    <>
      <InlineBanner tone="orange" icon="alert-outline" message={t('notices.withdraw.message')} />
      <ConfirmActions
        write={withdrawal}
        confirmLabel={t('notices.withdraw.action')}
        dismissLabel={t('notices.withdraw.dismiss')}
        onConfirm={() => withdrawal.submit({ id: noticeId })}
        onClose={onClose}
      />
    </>
  );
}

/**
 * A notice in full. `isEditable` adds Edit and Withdraw.
 * @param {{ notice: import('../../shared/api').Schemas['NoticeRead'] }} props
 */
export function NoticeSheet({ notice, now, isEditable, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  function openForm() {
    onClose();
    navigation.navigate('NoticeForm', { noticeId: notice.id });
  }

  if (isWithdrawing) {
    return (
      <BottomSheet title={t('notices.withdraw.title')} subtitle={notice.title} onClose={onClose}>
        <WithdrawalStep noticeId={notice.id} onClose={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={notice.title}
      subtitle={formatNoticeSubtitle(notice, now)}
      onClose={onClose}
    >
      <EventTime eventAt={notice.eventAt} now={now} />
      <Text selectable>{notice.body}</Text>
      {isEditable && (
        <>
          <WriteFeedback />
          <WriteButton icon="pencil-outline" label={t('notices.edit')} onPress={openForm} />
          <WriteButton
            variant="plainDanger"
            label={t('notices.withdraw.action')}
            onPress={() => setIsWithdrawing(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}
