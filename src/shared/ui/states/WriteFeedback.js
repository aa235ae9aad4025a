import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/apiError';
import { useIsOnline } from '../../state/network';
import { InlineBanner } from '../display/InlineBanner';
import { Text } from '../display/Text';

/**
 * Says why a WriteButton is disabled offline, or why `write` failed.
 * `errorAction` ({ label, onPress }) links to where the error can be resolved.
 */
export function WriteFeedback({ write, offlineMessage, errorAction }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <Text variant="secondary" align="center">
        {offlineMessage ?? t('common.offline.writeDisabled')}
      </Text>
    );
  }
  if (!write?.error) return null;
  return <InlineBanner tone="red" title={getErrorMessage(write.error)} action={errorAction} />;
}
