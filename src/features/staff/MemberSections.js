import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryContent, RowGroup, SectionHeader, WriteButton } from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';
import { UsablePackages } from '../packages/PackageOverview';
import { ReservationRow } from '../reservations/ReservationRow';
import { ReservationSheet } from '../reservations/ReservationSheet';

/** The first items of the paged `query`, under a header that links to the full list. */
function Section({ title, linkLabel, routeName, query, errorTitle, children }) {
  const navigation = useNavigation();
  const { params } = useTargetMember();
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: linkLabel, onPress: () => navigation.navigate(routeName, params) }}
      />
      <QueryContent query={query} errorTitle={errorTitle} skeletonRowCount={1}>
        {() => children(query.items)}
      </QueryContent>
    </>
  );
}

export function MemberHoursSection({ query, canAddPackage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useTargetMember();
  return (
    <>
      <Section
        title={t('packages.title')}
        linkLabel={t('staff.member.allHours')}
        routeName="Hours"
        query={query}
        errorTitle={t('packages.listError')}
      >
        {(packages) => <UsablePackages packages={packages} />}
      </Section>
      {canAddPackage && (
        <WriteButton
          isCompact
          variant="tonal"
          icon="plus"
          label={t('packages.form.createTitle')}
          onPress={() => navigation.navigate('PackageForm', params)}
        />
      )}
    </>
  );
}

export function MemberReservationsSection({ query }) {
  const { t } = useTranslation();
  const [openReservation, setOpenReservation] = useState(null);
  return (
    <>
      <Section
        title={t('staff.member.reservations')}
        linkLabel={t('staff.member.allReservations')}
        routeName="Reservations"
        query={query}
        errorTitle={t('reservations.error')}
      >
        {(reservations) => (
          <RowGroup>
            {reservations.map((reservation) => (
              <ReservationRow
                key={reservation.id}
                reservation={reservation}
                onPress={() => setOpenReservation(reservation)}
              />
            ))}
            {reservations.length === 0 && (
              <ListRow
                icon="calendar-blank-outline"
                tone="neutral"
                title={t('staff.member.noReservations')}
              />
            )}
          </RowGroup>
        )}
      </Section>
      {openReservation && (
        <ReservationSheet reservation={openReservation} onClose={() => setOpenReservation(null)} />
      )}
    </>
  );
}
