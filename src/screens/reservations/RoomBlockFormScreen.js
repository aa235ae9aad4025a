import { useTranslation } from 'react-i18next';
import { useGetOfficeQuery } from '../../features/office/api';
import { RoomBlockForm } from '../../features/roomBlocks/RoomBlockForm';
import { useGetAvailabilityQuery } from '../../features/rooms/api';
import { buildSlots, findFirstBookableDay } from '../../features/rooms/slots';
import { addDays, buildTimestamp, getUtcOffset } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import { QueryContent, Screen, ScrollBody, StateMessage } from '../../shared/ui';

/** Returns the rest of the day's opening hours in `room`, or the whole of a closed day. */
function buildInitialSlot({ availability, room, now }) {
  const buildMidnight = (day) => buildTimestamp(day, '00:00', getUtcOffset(now));
  const nextSlot = buildSlots({ availability, room, now }).find(({ state }) => state !== 'past');
  return {
    roomId: room.id,
    start: nextSlot?.start ?? buildMidnight(availability.date),
    end: availability.closesAt ?? buildMidnight(addDays(availability.date, 1)),
  };
}

export function RoomBlockFormScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  // The initial slot needs the office's clock, which the office's response sets.
  const officeQuery = useGetOfficeQuery();
  const date = officeQuery.data && findFirstBookableDay(officeQuery.data, now);
  const query = useGetAvailabilityQuery({ date }, { skip: !date });
  const room = query.data?.rooms[0];
  if (room) {
    return (
      <RoomBlockForm
        initialSlot={buildInitialSlot({ availability: query.data, room, now })}
        onSaved={() => navigation.popTo('RoomBlocks')}
      />
    );
  }
  return (
    <Screen title={t('roomBlocks.create')}>
      <ScrollBody>
        <QueryContent query={date ? query : officeQuery} errorTitle={t('rooms.error')}>
          {() => (
            <StateMessage
              icon="door"
              title={t('rooms.empty.title')}
              message={t('rooms.empty.message')}
            />
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
