import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/apiError';
import { useIsOnline } from '../../state/network';
import { InlineBanner } from '../display/InlineBanner';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

/** Tells that the data on screen is cached, because its refetch failed. */
export function RefreshErrorBanner({ query }) {
  const { t } = useTranslation();
  if (!useIsOnline() || !query.isError) return null;
  return (
    <InlineBanner
      tone="orange"
      icon="cloud-alert-outline"
      message={`${t('common.errors.stale')} ${getErrorMessage(query.error)}`}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

/** Renders `children(data)` once `query` has data, and its loading, error or offline state before. */
export function QueryContent({ query, errorTitle, skeletonRowCount, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.currentData !== undefined) {
    return (
      <>
        <RefreshErrorBanner query={query} />
        {children(query.currentData)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.offline.noDataTitle')}
        message={t('common.offline.noDataMessage')}
      />
    );
  }
  if (!query.isError) return <Skeleton rowCount={skeletonRowCount} />;
  return (
    <StateMessage
      icon="cloud-alert-outline"
      tone="red"
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
