import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useReservationPages } from '../../features/reservations/api';
import { ReservationRow } from '../../features/reservations/ReservationRow';
import { ReservationSheet } from '../../features/reservations/ReservationSheet';
import { useOpenRooms } from '../../features/rooms/useOpenRooms';
import { ActionBar, QueryList, Screen, SegmentedControl, WriteButton } from '../../shared/ui';

const PERIODS = ['upcoming', 'past'];

export function ReservationsScreen() {
  const { t } = useTranslation();
  const { memberId, subtitle } = useTargetMember();
  const openRooms = useOpenRooms();
  const [period, setPeriod] = useState('upcoming');
  const [selectedReservation, setSelectedReservation] = useState(null);
  const query = useReservationPages({ period, memberId });

  return (
    <Screen
      title={memberId ? t('reservations.memberTitle') : t('reservations.title')}
      subtitle={subtitle}
      query={query}
      toolbar={
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`reservations.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={
        <ActionBar offlineMessage={t('reservations.offline')}>
          <WriteButton icon="plus" label={t('reservations.book')} onPress={openRooms} />
        </ActionBar>
      }
    >
      <QueryList
        key={period}
        query={query}
        renderItem={(reservation) => (
          <ReservationRow
            reservation={reservation}
            onPress={() => setSelectedReservation(reservation)}
          />
        )}
        empty={{
          icon: 'calendar-blank-outline',
          title: t(`reservations.empty.${period}`),
          message: t('reservations.empty.message'),
          action: { variant: 'tonal', label: t('reservations.empty.action'), onPress: openRooms },
        }}
        errorTitle={t('reservations.error')}
      />
      {selectedReservation && (
        <ReservationSheet
          reservation={selectedReservation}
          onClose={() => setSelectedReservation(null)}
        />
      )}
    </Screen>
  );
}
