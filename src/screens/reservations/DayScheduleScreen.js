import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDaySchedulePages } from '../../features/daySchedule/api';
import { BookForMemberSheet } from '../../features/daySchedule/BookForMemberSheet';
import { AgendaRow } from '../../features/reservations/AgendaRow';
import { RoomBlocksLink } from '../../features/roomBlocks/RoomBlocksLink';
import { useDayParam } from '../../features/rooms/useDayParam';
import { formatLongDay, getDay } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import {
  ActionBar,
  CalendarSheet,
  DayPicker,
  IconButton,
  QueryList,
  Screen,
  WriteButton,
} from '../../shared/ui';

export function DayScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  const today = getDay(now);
  const [day = today, setDay] = useDayParam();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const query = useDaySchedulePages({ date: day });

  function renderReservation(reservation) {
    const { id: reservationId, memberId, memberName } = reservation;
    return (
      <AgendaRow
        reservation={reservation}
        now={now}
        title={memberName}
        subtitle={reservation.roomName}
        onPress={() => navigation.navigate('Reservations', { memberId, memberName, reservationId })}
      />
    );
  }

  return (
    <Screen
      title={t('daySchedule.title')}
      subtitle={formatLongDay(day, today)}
      query={query}
      actions={
        <IconButton
          isFilled
          icon="calendar-month-outline"
          label={t('common.calendar.title')}
          onPress={() => setIsCalendarOpen(true)}
        />
      }
      toolbar={
        // Closing a day cancels none of its reservations, so every day can be selected.
        <DayPicker value={day} today={today} isDayDisabled={() => false} onChange={setDay} />
      }
      footer={
        <ActionBar offlineMessage={t('reservations.offline')}>
          <WriteButton
            icon="plus"
            label={t('daySchedule.book')}
            onPress={() => setIsPickingMember(true)}
          />
        </ActionBar>
      }
    >
      <QueryList
        query={query}
        header={<RoomBlocksLink />}
        renderItem={renderReservation}
        empty={{ icon: 'calendar-blank-outline', title: t('daySchedule.empty') }}
        errorTitle={t('reservations.error')}
      />
      {isCalendarOpen && (
        <CalendarSheet value={day} onChange={setDay} onClose={() => setIsCalendarOpen(false)} />
      )}
      {isPickingMember && (
        <BookForMemberSheet day={day} onClose={() => setIsPickingMember(false)} />
      )}
    </Screen>
  );
}
