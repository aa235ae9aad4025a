import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, joinLines } from '../../shared/format';
import { Card, InlineBanner, LinkButton, OptionSheet } from '../../shared/ui';
import {
  formatHourlyPrice,
  formatRoomDetails,
  formatRoomTitle,
  ROOM_ICONS,
} from '../rooms/roomLabels';
import { RoomSummary } from '../rooms/RoomSummary';
import { hasConflict, markSelectedSlots } from '../rooms/slots';
import { Timeline } from '../rooms/Timeline';

export function RoomSelector({ selection }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeAction = { label: t('common.change'), onPress: () => setIsSheetOpen(true) };

  function buildOption(room) {
    const isTaken = hasConflict(room.slots, selection);
    const availabilityText = isTaken
      ? t('reservations.form.roomTaken')
      : t('reservations.form.roomFree');
    return {
      ...ROOM_ICONS[room.type],
      ...(isTaken && { tone: 'neutral' }),
      value: room.id,
      label: formatRoomTitle(room),
      description: joinLines(
        joinDetails(room.slots.length > 0 && availabilityText, formatHourlyPrice(room)),
        formatRoomDetails(room),
      ),
    };
  }

  return (
    <>
      {selection.room ? (
        <Card>
          <RoomSummary room={selection.room} trailing={<LinkButton {...changeAction} />} />
          <Timeline slots={markSelectedSlots(selection.slots, selection)} />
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
          options={selection.rooms.map(buildOption)}
          emptyMessage={t('rooms.empty.title')}
          onChange={(roomId) => selection.updateChoice({ roomId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
