import { useTranslation } from 'react-i18next';
import { formatTimeRange, getTimeOfDay, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { ConfirmSheet, InlineBanner } from '../../shared/ui';
import { useCreateReservationMutation, useQuoteReservationQuery } from './api';
import { QuoteDetails } from './QuoteDetails';
import { formatCost } from './reservationLabels';

/** @param {{ offer: import('../../shared/api').Schemas['ExtensionOfferRead'] }} props */
export function ExtensionBanner({ offer, onPress }) {
  const { t } = useTranslation();
  return (
    <InlineBanner
      icon="clock-plus-outline"
      title={t('reservations.extension.action', { time: getTimeOfDay(offer.end) })}
      message={joinDetails(
        t('reservations.extension.roomFree', { room: offer.roomName }),
        formatCost(offer.quote, offer.quote.minutes),
      )}
      onPress={onPress}
    />
  );
}

/** @param {{ offer: import('../../shared/api').Schemas['ExtensionOfferRead'] }} props */
export function ExtensionSheet({ offer, onClose }) {
  const { t } = useTranslation();
  const slot = { roomId: offer.roomId, start: offer.start, end: offer.end };
  const { currentData: quote = offer.quote } = useQuoteReservationQuery(slot);
  const time = getTimeOfDay(offer.end);
  const extension = useWrite(useCreateReservationMutation(), {
    successMessage: t('reservations.extension.success', { time }),
    onSuccess: onClose,
  });
  const body = { ...slot, title: offer.title, expectedPriceCents: quote.priceCents };
  return (
    <ConfirmSheet
      title={t('reservations.extension.title')}
      subtitle={joinDetails(offer.title, formatTimeRange(offer), offer.roomName)}
      write={extension}
      variant="primary"
      confirmLabel={t('reservations.extension.action', { time })}
      onConfirm={() => extension.submit({ body }, slot)}
      onClose={onClose}
    >
      <QuoteDetails quote={quote} />
    </ConfirmSheet>
  );
}
