import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckInControls } from '../../features/checkins/CheckInControls';
import { CheckInStatusCard } from '../../features/checkins/CostCards';
import { useCheckInStatus } from '../../features/checkins/hooks';
import { SessionSheet } from '../../features/checkins/SessionSheet';
import { getTimeOfDay } from '../../shared/format';
import { LinkButton, QueryContent, Screen, ScrollBody, Text } from '../../shared/ui';

function BillingNote({ status }) {
  const { t } = useTranslation();
  const time = getTimeOfDay(status.autoCloseAt);
  return (
    <Text variant="secondary" align="center">
      {!status.session && `${t('checkins.stepsNote')}\n`}
      {time === '00:00' ? t('checkins.midnightNote') : t('checkins.closingNote', { time })}
    </Text>
  );
}

export function CheckInScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCheckInStatus();
  const [closedSession, setClosedSession] = useState(null);
  return (
    <Screen
      title={t('checkins.title')}
      query={query}
      actions={
        <LinkButton
          label={t('checkins.history.link')}
          onPress={() => navigation.navigate('CheckInHistory')}
        />
      }
    >
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('checkins.error')} skeletonRowCount={3}>
          {(status) => (
            <>
              <CheckInControls
                session={status.session}
                isRefreshing={query.isFetching}
                onCheckedOut={setClosedSession}
              />
              <CheckInStatusCard
                query={query}
                quoteTitle={t('checkins.cost.leaveNow')}
                onOpenHours={() => navigation.navigate('Hours')}
              />
              <BillingNote status={status} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
      {closedSession && (
        <SessionSheet
          title={t('checkins.summaryTitle')}
          session={closedSession}
          onClose={() => setClosedSession(null)}
        />
      )}
    </Screen>
  );
}
