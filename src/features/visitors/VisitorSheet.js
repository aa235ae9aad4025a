import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime, formatLongDay, getTimeOfDay, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  BottomSheet,
  ConfirmActions,
  InlineBanner,
  Text,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { useDeleteVisitorMutation } from './api';

/**
 * The actions on a visitor who has not arrived. Cancel turns the sheet into its confirmation.
 * @param {{ visitor: import('../../shared/api').Schemas['VisitorRead'] }} props
 */
export function VisitorSheet({ visitor, today, onEdit, onClose }) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancellation = useWrite(useDeleteVisitorMutation(), {
    successMessage: t('visitors.cancel.success'),
    onSuccess: onClose,
  });
  const { id, name, note, expectedAt } = visitor;

  if (isCancelling) {
    return (
      <BottomSheet
        title={t('visitors.cancel.title')}
        subtitle={formatDayAndTime(expectedAt, today)}
        onClose={onClose}
      >
        <InlineBanner message={t('visitors.cancel.message', { name })} />
        <ConfirmActions
          write={cancellation}
          confirmLabel={t('visitors.cancel.action')}
          dismissLabel={t('visitors.cancel.dismiss')}
          onConfirm={() => cancellation.submit({ id })}
          onClose={onClose}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={name}
      subtitle={joinDetails(formatLongDay(expectedAt, today), getTimeOfDay(expectedAt))}
      onClose={onClose}
    >
      {note !== '' && <Text>{note}</Text>}
      <WriteFeedback />
      <WriteButton icon="pencil-outline" label={t('visitors.edit')} onPress={onEdit} />
      <WriteButton
        variant="plainDanger"
        label={t('visitors.cancel.action')}
        onPress={() => setIsCancelling(true)}
      />
    </BottomSheet>
  );
}
