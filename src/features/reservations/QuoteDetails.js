import { useTranslation } from 'react-i18next';
import { formatCents, formatDuration, joinLines } from '../../shared/format';
import { InlineBanner } from '../../shared/ui';
import { useAudience } from '../members/useAudience';

/** @param {{ quote: import('../../shared/api').Schemas['QuoteRead'] }} props */
function CostBanner({ quote, room }) {
  const { t } = useTranslation();
  const audience = useAudience();
  const duration = formatDuration(quote.minutes);
  if (!quote.packageId) {
    return (
      <InlineBanner
        icon="cash"
        title={t('reservations.quote.price', { price: formatCents(quote.priceCents), duration })}
        message={joinLines(
          room?.packageEligible === false && t('reservations.quote.noPackages'),
          t('reservations.quote.priceDetails', { context: audience }),
        )}
      />
    );
  }
  return (
    <InlineBanner
      tone="green"
      icon="timer-sand"
      title={t('reservations.quote.package', {
        context: audience,
        duration,
        total: formatDuration(quote.packageTotalMinutes),
      })}
      message={t('reservations.quote.packageDetails', {
        remaining: formatDuration(quote.packageRemainingMinutes),
      })}
    />
  );
}

/** @param {{ quote: import('../../shared/api').Schemas['QuoteRead'] }} props */
export function QuoteDetails({ quote, room }) {
  const { t } = useTranslation();
  return (
    <>
      <CostBanner quote={quote} room={room} />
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
