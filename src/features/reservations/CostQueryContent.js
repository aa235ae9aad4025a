import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../shared/api/apiError';
import { useIsOnline } from '../../shared/state/network';
import { InlineBanner } from '../../shared/ui';

/** Renders `children(data)` of a query for a cost. Unlike QueryContent, it shows no stale data. */
export function CostQueryContent({ query, children }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <InlineBanner
        tone="neutral"
        icon="cloud-off-outline"
        message={t('reservations.quote.offline')}
      />
    );
  }
  if (query.isError) {
    const retryAction = { label: t('common.retry'), onPress: query.refetch };
    return (
      <InlineBanner
        tone="red"
        title={t('reservations.quote.error')}
        message={getErrorMessage(query.error)}
        action={query.error.isRetryable && retryAction}
      />
    );
  }
  if (!query.currentData) {
    return (
      <InlineBanner
        tone="neutral"
        icon="timer-sand"
        title={t('reservations.quote.loading')}
        message={t('common.loading')}
      />
    );
  }
  return children(query.currentData);
}
