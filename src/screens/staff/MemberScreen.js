import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMemberQuery } from '../../features/members/api';
import { usePackagePages } from '../../features/packages/api';
import { useReservationPages } from '../../features/reservations/api';
import { MemberContactRows, MemberIdentityCard } from '../../features/staff/MemberContact';
import { MemberActionTiles, MemberRecordLinks } from '../../features/staff/MemberLinks';
import { MemberHoursSection, MemberReservationsSection } from '../../features/staff/MemberSections';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { useIsAdmin } from '../../shared/state/session';
import { IconButton, QueryContent, Screen, ScrollBody, SectionHeader } from '../../shared/ui';

const RESERVATION_COUNT = 3;

export function MemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isAdmin = useIsAdmin();
  const packageQuery = usePackagePages({ memberId });
  const reservationQuery = useReservationPages({
    memberId,
    period: 'upcoming',
    limit: RESERVATION_COUNT,
  });
  const query = combineRefetch(useGetMemberQuery({ id: memberId }), packageQuery, reservationQuery);
  const memberName = query.currentData?.name;

  // `useTargetMember` reads the name from the route, and a link to this screen may omit it.
  useEffect(() => {
    if (memberName) navigation.setParams({ memberName });
  }, [memberName, navigation]);

  return (
    <Screen
      title={t('members.member')}
      query={query}
      actions={
        isAdmin && (
          <IconButton
            isFilled
            icon="pencil-outline"
            label={t('staff.member.edit')}
            onPress={() => navigation.navigate('MemberForm', { memberId })}
          />
        )
      }
    >
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('staff.member.error')}>
          {(member) => (
            <>
              <MemberIdentityCard member={member} />
              <MemberContactRows member={member} />
              {member.active && <MemberActionTiles />}
              <MemberHoursSection query={packageQuery} canAddPackage={isAdmin && member.active} />
              <MemberReservationsSection query={reservationQuery} />
              <SectionHeader title={t('staff.member.records')} />
              <MemberRecordLinks />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
