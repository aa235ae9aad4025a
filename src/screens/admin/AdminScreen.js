import { useTranslation } from 'react-i18next';
import { useGetOverviewQuery } from '../../features/reports/api';
import { AttentionList } from '../../features/reports/AttentionList';
import { FirstSteps } from '../../features/reports/FirstSteps';
import { ManagementTiles } from '../../features/reports/ManagementTiles';
import { OverviewHeader } from '../../features/reports/OverviewHeader';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';

export function AdminScreen() {
  const { t } = useTranslation();
  const query = useGetOverviewQuery();
  return (
    <Screen header={<OverviewHeader overview={query.currentData} />} query={query}>
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('overview.error')}>
          {(overview) => (
            <>
              <FirstSteps counts={overview.counts} />
              <AttentionList overview={overview} />
              <ManagementTiles overview={overview} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
