import { useTranslation } from 'react-i18next';
import { useAudience } from '../../features/members/useAudience';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useGetReservationQuery, useReservationPages } from '../../features/reservations/api';
import { ReservationRow } from '../../features/reservations/ReservationRow';
import { ReservationSheet } from '../../features/reservations/ReservationSheet';
import { useOpenRooms } from '../../features/rooms/useOpenRooms';
import { useListWaitlistEntriesQuery } from '../../features/waitlist/api';
import { WaitlistEntryRow } from '../../features/waitlist/WaitlistEntryRow';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { formatDate } from '../../shared/format';
import { useEnumParam } from '../../shared/hooks/useEnumParam';
import {
  ActionBar,
  QueryList,
  RefreshErrorBanner,
  Screen,
  SegmentedControl,
  WriteButton,
} from '../../shared/ui';

const PERIODS = ['upcoming', 'past'];

/** Another member can book a free entry's slot at any time, so those entries come first. */
function addWaitlistEntries(reservations, entries) {
  return [
    ...entries.filter((entry) => entry.isFree),
    ...reservations,
    ...entries.filter((entry) => !entry.isFree),
  ];
}

/** A link can name a reservation that has ended, or whose page has not loaded. */
function useSelectedReservation(reservationId, loadedReservations) {
  const loadedReservation = loadedReservations?.find(({ id }) => id === reservationId);
  const skip = !reservationId || !loadedReservations || Boolean(loadedReservation);
  const query = useGetReservationQuery({ id: reservationId }, { skip });
  return loadedReservation ?? query.currentData;
}

/** `period` and the open `reservationId` are route parameters, so that a reminder can set them. */
export function ReservationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId, subtitle } = useTargetMember();
  const openRooms = useOpenRooms();
  const audience = useAudience();
  const [period, setPeriod] = useEnumParam('period', PERIODS);
  const query = useReservationPages({ period, memberId });
  const waitlistQuery = useListWaitlistEntriesQuery({ memberId });
  const entries = (period === 'upcoming' && waitlistQuery.currentData?.items) || [];
  const items = query.items && addWaitlistEntries(query.items, entries);
  const isEmpty = items?.length === 0;
  const selectedReservation = useSelectedReservation(route.params?.reservationId, query.items);
  const selectReservation = (reservationId) => navigation.setParams({ reservationId });

  function getSectionTitle(item) {
    if (period === 'past') return formatDate(item.start, 'monthWithYear');
    if (entries.includes(item)) return t('waitlist.title');
    return entries.some((entry) => entry.isFree) && t('reservations.memberTitle');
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
          onChange={setPeriod}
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
          message: t('reservations.empty.message', { context: audience }),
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
