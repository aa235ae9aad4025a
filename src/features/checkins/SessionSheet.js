import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOfficeToday } from '../../shared/state/clock';
import { useIsStaff } from '../../shared/state/session';
import { BottomSheet, Button, InlineBanner, WriteButton, WriteFeedback } from '../../shared/ui';
import { SessionCostCard } from './CostCards';
import { formatSessionSchedule } from './sessionLabels';

/**
 * The details of a closed session. Staff can go on to correct an automatic check-out.
 * @param {{ session: import('../../shared/api').Schemas['SessionRead'] }} props
 */
export function SessionSheet({ title, session, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useOfficeToday();
  const isStaff = useIsStaff();

  function openCorrection() {
    onClose();
    navigation.navigate('SessionCorrection', { sessionId: session.id });
  }

  return (
    <BottomSheet title={title} subtitle={formatSessionSchedule(session, today)} onClose={onClose}>
      {session.isFlagged && (
        <InlineBanner
          tone="orange"
          icon="flag-outline"
          title={t('checkins.autoClosed.title')}
          message={isStaff ? undefined : t('checkins.autoClosed.message')}
        />
      )}
      <SessionCostCard session={session} />
      {isStaff && session.isAutoClosed && (
        <>
          <WriteFeedback />
          <WriteButton
            variant="tonal"
            icon="pencil-outline"
            label={t('checkins.correction.title')}
            onPress={openCorrection}
          />
        </>
      )}
      <Button label={t('checkins.done')} onPress={onClose} />
    </BottomSheet>
  );
}
