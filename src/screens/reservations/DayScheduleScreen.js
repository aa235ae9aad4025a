import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDaySchedulePages } from '../../features/daySchedule/api';
import { RoomBlocksLink } from '../../features/roomBlocks/RoomBlocksLink';
import { formatTimeRange, getDay, joinDetails } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import { Avatar, DayPicker, ListRow, QueryList, Screen } from '../../shared/ui';

export function DayScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  const today = getDay(now);
  const [day = today, setDay] = useState();
  const query = useDaySchedulePages({ date: day });
  return (
    <Screen
      title={t('daySchedule.title')}
      query={query}
      toolbar={
        <DayPicker value={day} today={today} isDayDisabled={() => false} onChange={setDay} />
      }
    >
      <QueryList
        query={query}
        header={<RoomBlocksLink />}
        renderItem={({ id, memberId, memberName, roomName, start, end }) => (
          <ListRow
            leading={<Avatar name={memberName} />}
            title={memberName}
            subtitle={joinDetails(formatTimeRange({ start, end }), roomName)}
            badge={start <= now && now < end && { label: t('daySchedule.now'), tone: 'green' }}
            onPress={() =>
              navigation.navigate('Reservations', { memberId, memberName, reservationId: id })
            }
          />
        )}
        empty={{
          icon: 'calendar-blank-outline',
          title: t('daySchedule.empty'),
          action: {
            label: t('daySchedule.book'),
            onPress: () => navigation.navigate('MemberSearch'),
          },
        }}
        errorTitle={t('reservations.error')}
      />
    </Screen>
  );
}
