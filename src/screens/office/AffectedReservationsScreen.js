import { useTranslation } from 'react-i18next';
import { useListAffectedReservationsQuery } from '../../features/office/api';
import { formatTimeRange, joinDetails } from '../../shared/format';
import { DateTile, InlineBanner, ListRow, QueryList, Screen } from '../../shared/ui';

export function AffectedReservationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListAffectedReservationsQuery();
  const reservations = query.currentData?.items;

  function openMemberReservations({ memberId, memberName }) {
    navigation.navigate('Reservations', { memberId, memberName });
  }

  return (
    <Screen title={t('office.affected.title')} query={query}>
      <QueryList
        query={query}
        items={reservations}
        header={
          reservations?.length > 0 && (
            <InlineBanner
              tone="orange"
              icon="calendar-alert-outline"
              title={t('office.affected.count', { count: reservations.length })}
              message={t('office.affected.message')}
            />
          )
        }
        renderItem={(reservation) => (
          <ListRow
            leading={<DateTile day={reservation.start} />}
            title={reservation.memberName}
            subtitle={joinDetails(formatTimeRange(reservation), reservation.roomName)}
            onPress={() => openMemberReservations(reservation)}
          />
        )}
        empty={{ icon: 'calendar-check-outline', tone: 'green', title: t('office.affected.none') }}
        errorTitle={t('office.affected.error')}
      />
    </Screen>
  );
}
