import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../shared/hooks/useWrite';
import { ConfirmActions, InlineBanner, WriteButton, WriteFeedback } from '../../shared/ui';
import { useWithdrawNoticeMutation } from './api';

/** Edit and Withdraw, inside a NoticeSheet. Withdraw turns them into its confirmation. */
export function NoticeActions({ noticeId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const withdrawal = useWrite(useWithdrawNoticeMutation(), {
    successMessage: t('notices.withdraw.success'),
    onSuccess: onClose,
  });

  function openForm() {
    onClose();
    navigation.navigate('NoticeForm', { noticeId });
  }

  if (isWithdrawing) {
    return (
      <>
        <InlineBanner
          tone="orange"
          icon="alert-outline"
          title={t('notices.withdraw.title')}
          message={t('notices.withdraw.message')}
        />
        <ConfirmActions
          write={withdrawal}
          confirmLabel={t('notices.withdraw.action')}
          onConfirm={() => withdrawal.submit({ id: noticeId })}
          onClose={() => setIsWithdrawing(false)}
        />
      </>
    );
  }
  return (
    <>
      <WriteFeedback />
      <WriteButton icon="pencil-outline" label={t('notices.edit')} onPress={openForm} />
      <WriteButton
        variant="plainDanger"
        label={t('notices.withdraw.action')}
        onPress={() => setIsWithdrawing(true)}
      />
    </>
  );
}
