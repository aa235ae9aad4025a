import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { BottomSheet, InlineBanner, WriteButton, WriteFeedback } from '../../shared/ui';
import { useAudience } from '../members/useAudience';
import { useTargetMember } from '../members/useTargetMember';
import { formatSchedule } from '../reservations/reservationLabels';
import { useDeleteWaitlistEntryMutation } from './api';

/** @param {{ entry: import('../../shared/api').Schemas['WaitlistEntryRead'] }} props */
export function WaitlistEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useOfficeToday();
  const { params } = useTargetMember();
  const audience = useAudience();
  const { id, roomId, start, end } = entry;
  const removal = useWrite(useDeleteWaitlistEntryMutation(), {
    successMessage: t('waitlist.removed'),
    onSuccess: onClose,
  });

  function openForm() {
    onClose();
    navigation.navigate('ReservationForm', { ...params, roomId, start, end });
  }

  return (
    <BottomSheet
      title={entry.isFree ? t('waitlist.freeTitle') : t('waitlist.waitingTitle')}
      subtitle={joinDetails(entry.roomName, formatSchedule(entry, today))}
      onClose={onClose}
    >
      {entry.isFree ? (
        <>
          <InlineBanner tone="green" icon="bell-ring-outline" message={t('waitlist.freeMessage')} />
          <WriteButton label={t('waitlist.book')} onPress={openForm} />
        </>
      ) : (
        <InlineBanner
          icon="bell-outline"
          message={t('waitlist.explanation', { context: audience })}
        />
      )}
      <WriteFeedback write={removal} />
      <WriteButton
        write={removal}
        variant="plainDanger"
        label={t('waitlist.remove')}
        onPress={() => removal.submit({ id })}
      />
    </BottomSheet>
  );
}
