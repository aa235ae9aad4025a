import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useReservationPages } from '../../features/reservations/api';
import { ReservationRow } from '../../features/reservations/ReservationRow';
import { ReservationSheet } from '../../features/reservations/ReservationSheet';
import { useOpenRooms } from '../../features/rooms/useOpenRooms';
import { useListWaitlistEntriesQuery } from '../../features/waitlist/api';
import { WaitlistEntryRow } from '../../features/waitlist/WaitlistEntryRow';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { formatDate } from '../../shared/format';
import {
  ActionBar,
  QueryList,
  RefreshErrorBanner,
  Screen,
  SegmentedControl,
  WriteButton,
} from '../../shared/ui';

const PERIODS = ['upcoming', 'past'];

/** An entry that is free now needs a quick answer, so it comes before the bookings. */
function addWaitlistEntries(reservations, entries) {
  return [
    ...entries.filter((entry) => entry.isFree),
    ...reservations,
    ...entries.filter((entry) => !entry.isFree),
  ];
}

/** `period` and the open `reservationId` are route parameters, so that a reminder can set them. */
export function ReservationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId, subtitle } = useTargetMember();
  const openRooms = useOpenRooms();
  const period = route.params?.period === 'past' ? 'past' : 'upcoming';
  const query = useReservationPages({ period, memberId });
  const waitlistQuery = useListWaitlistEntriesQuery({ memberId });
  const entries = (period === 'upcoming' && waitlistQuery.currentData?.items) || [];
  const items = query.items && addWaitlistEntries(query.items, entries);
  const isEmpty = items?.length === 0;
  const selectedReservation = query.items?.find(({ id }) => id === route.params?.reservationId);
  const selectReservation = (reservationId) => navigation.setParams({ reservationId });

  function getSectionTitle(item) {
    if (period === 'past') return formatDate(item.start, 'monthWithYear');
    return entries.includes(item) && t('waitlist.title');
  }

  return (
    <Screen
      title={memberId ? t('reservations.memberTitle') : t('reservations.title')}
      subtitle={subtitle}
      query={query}
      toolbar={
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`reservations.periods.${value}`) }))}
          value={period}
          onChange={(value) => navigation.setParams({ period: value, reservationId: undefined })}
        />
      }
      footer={
        !isEmpty && (
          <ActionBar offlineMessage={t('reservations.offline')}>
            <WriteButton icon="plus" label={t('reservations.book')} onPress={openRooms} />
          </ActionBar>
        )
      }
    >
      <QueryList
        key={period}
        query={combineRefetch(query, waitlistQuery)}
        header={
          period === 'upcoming' && !query.isError && <RefreshErrorBanner query={waitlistQuery} />
        }
        items={items}
        getSectionTitle={getSectionTitle}
        renderItem={(item) =>
          entries.includes(item) ? (
            <WaitlistEntryRow key={item.id} entry={item} />
          ) : (
            <ReservationRow reservation={item} onPress={() => selectReservation(item.id)} />
          )
        }
        empty={{
          icon: 'calendar-blank-outline',
          title: t(`reservations.empty.${period}`),
          message: t('reservations.empty.message'),
          action: { label: t('reservations.empty.action'), onPress: openRooms },
        }}
        errorTitle={t('reservations.error')}
      />
      {selectedReservation && (
        <ReservationSheet
          key={selectedReservation.id}
          reservation={selectedReservation}
          onClose={() => selectReservation(undefined)}
        />
      )}
    </Screen>
  );
}
