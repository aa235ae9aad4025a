import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfficeToday } from '../../shared/state/clock';
import { ListRow } from '../../shared/ui';
import { formatSchedule } from '../reservations/reservationLabels';
import { WaitlistEntrySheet } from './WaitlistEntrySheet';

/** @param {{ entry: import('../../shared/api').Schemas['WaitlistEntryRead'] }} props */
export function WaitlistEntryRow({ entry }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const badge = entry.isFree
    ? { label: t('waitlist.free'), tone: 'green' }
    : { label: t('waitlist.waiting'), tone: 'orange' };
  return (
    <>
      <ListRow
        icon={entry.isFree ? 'bell-ring-outline' : 'bell-outline'}
        tone={badge.tone}
        title={entry.roomName}
        subtitle={formatSchedule(entry, today)}
        badge={badge}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <WaitlistEntrySheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
