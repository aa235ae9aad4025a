import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMinutes, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import { ChipGroup, ConfirmSheet, FieldFrame, InlineBanner } from '../../shared/ui';
import { useAudience } from '../members/useAudience';
import { useTargetMember } from '../members/useTargetMember';
import { NotificationsOffBanner } from '../push/NotificationsOffBanner';
import { formatSchedule } from '../reservations/reservationLabels';
import {
  buildDurationOptions,
  countMinutesInStates,
  DEFAULT_DURATION_MINUTES,
} from '../rooms/slots';
import { useCreateWaitlistEntryMutation } from './api';

/**
 * `slots` are the room's slots from the taken one that was tapped to the end of the day.
 * @param {{ room: import('../../shared/api').Schemas['RoomRead'] }} props
 */
export function JoinWaitlistSheet({ room, slots, onClose }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { memberId } = useTargetMember();
  const audience = useAudience();
  const [minutes, setMinutes] = useState(
    Math.min(countMinutesInStates(slots, ['taken']), DEFAULT_DURATION_MINUTES),
  );
  const maxMinutes = countMinutesInStates(slots, ['taken', 'free']);
  const interval = { start: slots[0].start, end: addMinutes(slots[0].start, minutes) };
  const creation = useWrite(useCreateWaitlistEntryMutation(), {
    successMessage: t('waitlist.join.success'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('waitlist.join.title')}
      subtitle={joinDetails(room.name, formatSchedule(interval, today))}
      write={creation}
      variant="primary"
      confirmLabel={t('waitlist.join.action', { context: audience })}
      onConfirm={() => creation.submit({ body: { ...interval, roomId: room.id, memberId } })}
      onClose={onClose}
    >
      <FieldFrame label={t('waitlist.join.duration')}>
        <ChipGroup
          isWrapping
          label={t('waitlist.join.duration')}
          value={minutes}
          options={buildDurationOptions(maxMinutes)}
          onChange={setMinutes}
        />
      </FieldFrame>
      <InlineBanner
        icon="bell-outline"
        message={t('waitlist.explanation', { context: audience })}
      />
      {!memberId && <NotificationsOffBanner />}
    </ConfirmSheet>
  );
}
