import { useTranslation } from 'react-i18next';
import { useShareDownloadMutation } from '../../shared/api/download';
import { useSnackbarWrite } from '../../shared/hooks/useSnackbarWrite';
import { useIsOnline } from '../../shared/state/network';
import { IconButton } from '../../shared/ui';

export function ShareStatementButton({ month, memberId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = useSnackbarWrite(useShareDownloadMutation());
  const fileName = t('statement.fileName', { month });
  return (
    <IconButton
      isFilled
      icon={share.isPending ? 'progress-download' : 'export-variant'}
      label={t('statement.share')}
      disabled={!isOnline || share.isPending}
      onPress={() =>
        share.submit({ url: '/statement/export', params: { month, memberId }, fileName })
      }
    />
  );
}
