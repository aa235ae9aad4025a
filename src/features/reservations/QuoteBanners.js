import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../shared/api/apiError';
import { formatCents, formatDuration } from '../../shared/format';
import { useIsOnline } from '../../shared/state/network';
import { InlineBanner } from '../../shared/ui';

/** @param {{ quote: import('../../shared/api').Schemas['QuoteRead'] }} props */
function CostBanner({ quote }) {
  const { t } = useTranslation();
  const duration = formatDuration(quote.minutes);
  if (!quote.packageId) {
    return (
      <InlineBanner
        icon="cash"
        title={t('reservations.quote.price', { price: formatCents(quote.priceCents), duration })}
        message={t('reservations.quote.priceDetails')}
      />
    );
  }
  return (
    <InlineBanner
      tone="green"
      icon="timer-sand"
      title={t('reservations.quote.package', {
        duration,
        total: formatDuration(quote.packageTotalMinutes),
      })}
      message={t('reservations.quote.packageDetails', {
        remaining: formatDuration(quote.packageRemainingMinutes),
      })}
    />
  );
}

export function QuoteBanners({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const quote = query.currentData;
  if (!isOnline) return null;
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
  if (!quote) {
    return (
      <InlineBanner
        tone="neutral"
        icon="timer-sand"
        title={t('reservations.quote.loading')}
        message={t('common.loading')}
      />
    );
  }
  return (
    <>
      <CostBanner quote={quote} />
      {!quote.isCancellationFree && (
        <InlineBanner
          tone="orange"
          message={
            quote.isLateChange
              ? t('reservations.quote.lateChange')
              : t('reservations.quote.startsSoon')
          }
        />
      )}
    </>
  );
}
