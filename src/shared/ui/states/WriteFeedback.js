import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/apiError';
import { useIsOnline } from '../../state/network';
import { InlineBanner } from '../display/InlineBanner';
import { Text } from '../display/Text';

/** Says why a WriteButton is disabled offline, or why `write` failed. */
export function WriteFeedback({ write, offlineMessage }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <Text variant="secondary" align="center">
        {offlineMessage ?? t('common.offline.writeDisabled')}
      </Text>
    );
  }
  return write?.error ? <InlineBanner tone="red" title={getErrorMessage(write.error)} /> : null;
}
