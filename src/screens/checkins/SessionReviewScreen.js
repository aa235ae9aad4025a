import { useTranslation } from 'react-i18next';
import { useAttendancePages } from '../../features/checkins/api';
import { FlaggedSessionCard } from '../../features/checkins/AttendanceCards';
import { QueryList, Screen, WriteFeedback } from '../../shared/ui';

/** The flagged sessions as a stack screen, so that Back returns to the admin screen below it. */
export function SessionReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAttendancePages({ group: 'flagged' });
  return (
    <Screen title={t('checkins.staff.reviewTitle')} query={query}>
      <QueryList
        query={query}
        header={<WriteFeedback offlineMessage={t('checkins.staff.reviewOffline')} />}
        isCard={() => true}
        getSectionTitle={() => t('checkins.staff.flaggedHeading')}
        renderItem={(session) => <FlaggedSessionCard key={session.id} session={session} />}
        empty={{
          icon: 'check-circle-outline',
          tone: 'green',
          title: t('checkins.groups.flagged.emptyTitle'),
          action: { label: t('checkins.done'), onPress: () => navigation.goBack() },
        }}
        errorTitle={t('checkins.listError')}
      />
    </Screen>
  );
}
