import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../state/network';
import { Button } from './Button';

/**
 * A Button that needs the server: it is disabled offline. With `write` (from useWrite) it also
 * shows progress, and becomes "Try again" after a timeout, a network failure or a 5xx.
 */
export function WriteButton({ write, label, icon, disabled, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canRetry = write?.error?.isRetryable;
  return (
    <Button
      label={canRetry ? t('common.retry') : label}
      icon={canRetry ? 'refresh' : icon}
      isLoading={write?.isPending}
      disabled={disabled || !isOnline}
      {...props}
    />
  );
}
