import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useIsClosedOn } from '../../features/office/openingHours';
import { useOffice } from '../../features/office/useOffice';
import { useGetAvailabilityQuery } from '../../features/rooms/api';
import { RoomCard } from '../../features/rooms/RoomCard';
import { chooseDefaultEnd, findFirstBookableDay } from '../../features/rooms/slots';
import { TimelineLegend } from '../../features/rooms/Timeline';
import { useDayParam } from '../../features/rooms/useDayParam';
import { useListWaitlistEntriesQuery } from '../../features/waitlist/api';
import { findWaitlistEntry } from '../../features/waitlist/findWaitlistEntry';
import { JoinWaitlistSheet } from '../../features/waitlist/JoinWaitlistSheet';
import { WaitlistEntrySheet } from '../../features/waitlist/WaitlistEntrySheet';
import { formatLongDay, getDay } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import {
  CalendarSheet,
  ChipGroup,
  DayPicker,
  IconButton,
  LinkButton,
  QueryList,
  Row,
  Screen,
  Text,
  WriteFeedback,
} from '../../shared/ui';

const ROOM_FILTERS = {
  all: () => true,
  meeting: (room) => room.type === 'meeting',
  executive: (room) => room.type === 'executive',
  large: (room) => room.capacity >= 6,
};

export function RoomsScreen({ navigation }) {
  const { t } = useTranslation();
  const { memberId, params, subtitle } = useTargetMember();
  const now = useOfficeNow();
  const today = getDay(now);
  const firstBookableDay = findFirstBookableDay(useOffice(), now);
  const isClosedOn = useIsClosedOn();
  const [selectedDay, setSelectedDay] = useDayParam();
  const [filter, setFilter] = useState('all');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [takenSelection, setTakenSelection] = useState(null);
  const day = selectedDay >= today ? selectedDay : firstBookableDay;
  const query = useGetAvailabilityQuery({ date: day, memberId });
  const availability = query.currentData;
  const isClosed = availability?.opensAt === null;
  const waitlistEntries = useListWaitlistEntriesQuery({ memberId }).currentData?.items ?? [];
  const WaitlistSheet = takenSelection?.entry ? WaitlistEntrySheet : JoinWaitlistSheet;

  function selectSlot({ room, slot, slots }) {
    if (slot.state === 'taken') {
      const entry = findWaitlistEntry(waitlistEntries, { room, slot });
      setTakenSelection({ entry, room, slots: slots.slice(slots.indexOf(slot)) });
    } else if (slot.state === 'own') {
      navigation.navigate('Reservations', { ...params, reservationId: slot.reservationId });
    } else {
      const end = chooseDefaultEnd(slots, slot.start);
      navigation.navigate('ReservationForm', {
        ...params,
        roomId: room.id,
        start: slot.start,
        end,
      });
    }
  }

  function buildEmptyState() {
    if (isClosed) {
      return {
        icon: 'door-closed-lock',
        title: t('rooms.closed.title'),
        message: t('rooms.closed.message'),
        action: { label: t('common.calendar.title'), onPress: () => setIsCalendarOpen(true) },
      };
    }
    if (filter === 'all') {
      return { icon: 'door', title: t('rooms.empty.title'), message: t('rooms.empty.message') };
    }
    return {
      icon: 'filter-outline',
      title: t('rooms.noMatch.title'),
      action: {
        variant: 'tonal',
        label: t('rooms.noMatch.action'),
        onPress: () => setFilter('all'),
      },
    };
  }

  return (
    <Screen
      title={t('rooms.title')}
      subtitle={subtitle}
      query={query}
      actions={
        <>
          {!memberId && (
            <LinkButton
              label={t('reservations.title')}
              onPress={() => navigation.navigate('Reservations')}
            />
          )}
          <IconButton
            isFilled
            icon="calendar-month-outline"
            label={t('common.calendar.title')}
            onPress={() => setIsCalendarOpen(true)}
          />
        </>
      }
      toolbar={
        <DayPicker value={day} today={today} isDayDisabled={isClosedOn} onChange={setSelectedDay} />
      }
    >
      <QueryList
        query={query}
        items={isClosed ? [] : availability?.rooms.filter(ROOM_FILTERS[filter])}
        isCard={() => true}
        renderItem={(room) => (
          <RoomCard
            availability={availability}
            room={room}
            waitlistEntries={waitlistEntries}
            onSelectSlot={selectSlot}
          />
        )}
        header={
          <>
            <ChipGroup
              label={t('common.filter')}
              options={Object.keys(ROOM_FILTERS).map((value) => ({
                value,
                label: t(`rooms.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            <Row justify="space-between" gap="xs" isWrapping>
              <Text variant="label" color="textSecondary">
                {formatLongDay(day, today)}
              </Text>
              <TimelineLegend />
            </Row>
            <WriteFeedback offlineMessage={t('reservations.offline')} />
          </>
        }
        empty={buildEmptyState()}
        errorTitle={t('rooms.error')}
      />
      {takenSelection && (
        <WaitlistSheet {...takenSelection} onClose={() => setTakenSelection(null)} />
      )}
      {isCalendarOpen && (
        <CalendarSheet
          value={day}
          minDay={today}
          isDayDisabled={isClosedOn}
          onChange={setSelectedDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}
