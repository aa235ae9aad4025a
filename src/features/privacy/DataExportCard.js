import { useTranslation } from 'react-i18next';
import { useShareDownloadMutation } from '../../shared/api/download';
import { useWrite } from '../../shared/hooks/useWrite';
import { Card, CardHeader, IconCircle, WriteButton, WriteFeedback } from '../../shared/ui';

export function DataExportCard() {
  const { t } = useTranslation();
  const download = useWrite(useShareDownloadMutation());
  return (
    <Card>
      <CardHeader
        leading={<IconCircle icon="folder-account-outline" />}
        title={t('privacy.export.title')}
        subtitle={t('privacy.export.message')}
      />
      <WriteFeedback write={download} />
      <WriteButton
        write={download}
        icon="tray-arrow-down"
        label={t('privacy.export.action')}
        onPress={() =>
          download.submit({ url: '/me/export', fileName: t('privacy.export.fileName') })
        }
      />
    </Card>
  );
}
