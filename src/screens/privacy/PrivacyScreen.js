import { useTranslation } from 'react-i18next';
import { DataExportCard } from '../../features/privacy/DataExportCard';
import { DeletionRequestCard } from '../../features/privacy/DeletionRequestCard';
import { useGetProfileQuery } from '../../features/profile/api';
import { Screen, ScrollBody } from '../../shared/ui';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const query = useGetProfileQuery();
  return (
    <Screen title={t('privacy.title')} query={query}>
      <ScrollBody query={query}>
        <DataExportCard />
        <DeletionRequestCard />
      </ScrollBody>
    </Screen>
  );
}
