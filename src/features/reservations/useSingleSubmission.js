import { useTranslation } from 'react-i18next';
import { joinLines } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import {
  useCreateReservationMutation,
  useQuoteReservationQuery,
  useUpdateReservationMutation,
} from './api';
import { formatCost, formatSchedule } from './reservationLabels';
import { getDurationMinutes, isSameSlot } from './reservationRules';

// Free cancellation can end while the form is open, and the quote carries that warning.
const QUOTE_POLLING_INTERVAL_MS = 30_000;

/** Quotes and books `slot` ({ roomId, start, end, memberId }), or moves `reservation` to it. */
export function useSingleSubmission({ slot, reservation, isEnabled, form, onSaved }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  // A change of title alone keeps the reservation's cost, so it needs no quote.
  const isSlotUnchanged = Boolean(reservation) && isSameSlot(slot, reservation);
  const query = useQuoteReservationQuery(
    { ...slot, reservationId: reservation?.id },
    { skip: isSlotUnchanged || !isEnabled, pollingInterval: QUOTE_POLLING_INTERVAL_MS },
  );
  const cost = isSlotUnchanged ? reservation : query.currentData;
  const createMutation = useCreateReservationMutation();
  const updateMutation = useUpdateReservationMutation();
  const write = useWrite(reservation ? updateMutation : createMutation, {
    form,
    successMessage: reservation ? t('reservations.form.changed') : t('reservations.form.created'),
    onSuccess: onSaved,
  });

  function submitValues({ title }) {
    const input = { ...slot, title };
    const body = {
      ...input,
      expectedPriceCents: cost.priceCents,
      ...(reservation && { expectNoLateChange: !cost.isLateChange }),
    };
    return write.submit({ id: reservation?.id, body }, input);
  }

  return {
    query,
    write,
    submitValues,
    canSubmit: Boolean(cost),
    costText: cost && formatCost(cost, getDurationMinutes(slot)),
    // On a small phone, the quote's own warning is below the visible part of the form.
    scheduleText: joinLines(
      formatSchedule(slot, today),
      cost?.isCancellationFree === false && t('reservations.noFreeCancellation'),
    ),
    submitLabel: reservation ? t('common.saveChanges') : t('reservations.form.confirm'),
  };
}
