import { useTranslation } from 'react-i18next';
import { AffectedReservationRow } from '../../features/office/AffectedReservationRow';
import { useListAffectedReservationsQuery } from '../../features/office/api';
import { InlineBanner, QueryList, Screen } from '../../shared/ui';

export function AffectedReservationsScreen() {
  const { t } = useTranslation();
  const query = useListAffectedReservationsQuery();
  const reservations = query.currentData?.items;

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
        renderItem={(reservation) => <AffectedReservationRow reservation={reservation} />}
        empty={{ icon: 'calendar-check-outline', tone: 'green', title: t('office.affected.none') }}
        errorTitle={t('office.affected.error')}
      />
    </Screen>
  );
}
