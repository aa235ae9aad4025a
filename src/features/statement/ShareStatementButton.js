import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../shared/api/apiError';
import { useShareDownloadMutation } from '../../shared/api/download';
import { useWrite } from '../../shared/hooks/useWrite';
import { useIsOnline } from '../../shared/state/network';
import { useShowSnackbar } from '../../shared/state/snackbar';
import { IconButton } from '../../shared/ui';

export function ShareStatementButton({ month, memberId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useShowSnackbar();
  const share = useWrite(useShareDownloadMutation(), {
    onError: (error) => showSnackbar(getErrorMessage(error), { isError: true }),
  });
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
