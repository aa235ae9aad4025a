import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionPages } from '../../features/checkins/api';
import { formatSessionCost, formatSessionTimes } from '../../features/checkins/sessionLabels';
import { SessionRow } from '../../features/checkins/SessionRow';
import { SessionSheet } from '../../features/checkins/SessionSheet';
import { useTargetMember } from '../../features/members/useTargetMember';
import { formatDate } from '../../shared/format';
import { DateTile, QueryList, Screen } from '../../shared/ui';

export function CheckInHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { memberId, subtitle } = useTargetMember();
  const query = useSessionPages({ memberId });
  const [selectedSession, setSelectedSession] = useState(null);
  const checkInAction = {
    label: t('checkins.history.emptyAction'),
    onPress: () => navigation.popTo('CheckIn'),
  };
  return (
    <Screen title={t('checkins.history.title')} subtitle={subtitle} query={query}>
      <QueryList
        query={query}
        getSectionTitle={(session) => formatDate(session.inAt, 'monthWithYear')}
        renderItem={(session) => (
          <SessionRow
            session={session}
            leading={<DateTile day={session.inAt} />}
            title={formatSessionTimes(session)}
            subtitle={formatSessionCost(session)}
            onSelect={setSelectedSession}
          />
        )}
        empty={{
          icon: 'history',
          title: t('checkins.history.emptyTitle'),
          message: t('checkins.history.emptyMessage'),
          action: memberId ? undefined : checkInAction,
        }}
        errorTitle={t('checkins.listError')}
      />
      {selectedSession && (
        <SessionSheet
          title={t('checkins.area')}
          session={selectedSession}
          onClose={() => setSelectedSession(null)}
        />
      )}
    </Screen>
  );
}
