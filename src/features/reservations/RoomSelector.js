import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCompactCents, joinDetails } from '../../shared/format';
import { Card, InlineBanner, LinkButton, OptionSheet } from '../../shared/ui';
import { formatRoomDetails, formatRoomTitle, ROOM_ICONS } from '../rooms/roomLabels';
import { RoomSummary } from '../rooms/RoomSummary';
import { Timeline } from '../rooms/Timeline';

function markSelectedSlots({ slots, start, end }) {
  return slots.map((slot) => {
    if (slot.start < start || slot.start >= end) return slot;
    return { ...slot, state: ['taken', 'own'].includes(slot.state) ? 'clash' : 'own' };
  });
}

export function RoomSelector({ selection }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeAction = { label: t('common.change'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      {selection.room ? (
        <Card>
          <RoomSummary room={selection.room} trailing={<LinkButton {...changeAction} />} />
          <Timeline slots={markSelectedSlots(selection)} />
        </Card>
      ) : (
        <InlineBanner
          tone="orange"
          title={t('reservations.form.roomUnavailable')}
          action={changeAction}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('reservations.form.chooseRoom')}
          value={selection.roomId}
          options={selection.rooms.map((room) => ({
            ...ROOM_ICONS[room.type],
            value: room.id,
            label: formatRoomTitle(room),
            description: joinDetails(
              `${formatCompactCents(room.hourlyPrice)} ${t('rooms.perHour')}`,
              formatRoomDetails(room),
            ),
          }))}
          emptyMessage={t('rooms.empty.title')}
          onChange={(roomId) => selection.updateChoice({ roomId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
