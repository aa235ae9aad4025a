import { useTranslation } from 'react-i18next';
import { useGetSessionQuery } from '../../features/checkins/api';
import { CorrectionForm } from '../../features/checkins/CorrectionForm';
import { QueryContent, Screen, ScrollBody, StateMessage } from '../../shared/ui';

export function SessionCorrectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGetSessionQuery({ id: route.params.sessionId });
  if (query.currentData?.isAutoClosed) {
    return <CorrectionForm session={query.currentData} onSaved={() => navigation.goBack()} />;
  }
  return (
    <Screen title={t('checkins.correction.title')}>
      <ScrollBody>
        <QueryContent query={query} errorTitle={t('checkins.error')}>
          {() => (
            <StateMessage icon="flag-off-outline" title={t('checkins.correction.notAutoClosed')} />
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
