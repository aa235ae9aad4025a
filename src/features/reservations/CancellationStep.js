import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCents, formatDuration } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeNow } from '../../shared/state/clock';
import { ConfirmActions, InlineBanner } from '../../shared/ui';
import { useAudience } from '../members/useAudience';
import { useCancelReservationMutation } from './api';
import { getDurationMinutes, isCancellationFree } from './reservationRules';

const CHARGE_APPLIES_CODE = 'cancellation_charge_applies';

function ConsequenceBanner({ reservation, isFree }) {
  const { t } = useTranslation();
  const costKind = reservation.packageId ? 'package' : 'price';
  const values = {
    context: useAudience(),
    duration: formatDuration(getDurationMinutes(reservation)),
    price: formatCents(reservation.priceCents),
  };
  if (isFree) {
    return (
      <InlineBanner
        tone="green"
        icon="check-circle-outline"
        title={t('reservations.cancel.freeTitle')}
        message={t(`reservations.cancel.free.${costKind}`, values)}
      />
    );
  }
  const title = reservation.isCostDue
    ? t('reservations.cancel.lateChangeTitle')
    : t('reservations.cancel.lateTitle');
  return (
    <InlineBanner
      tone="orange"
      icon="alert-outline"
      title={title}
      message={t(`reservations.cancel.late.${costKind}`, values)}
    />
  );
}

/** @param {{ reservation: import('../../shared/api').Schemas['ReservationRead'] }} props */
export function CancellationStep({ reservation, onClose }) {
  const { t } = useTranslation();
  const now = useOfficeNow();
  const [isChargeReported, setIsChargeReported] = useState(false);
  const isFree = isCancellationFree(reservation, now) && !isChargeReported;
  const cancellation = useWrite(useCancelReservationMutation(), {
    successMessage: t('reservations.cancel.success'),
    onSuccess: onClose,
    onError: (error) => error.code === CHARGE_APPLIES_CODE && setIsChargeReported(true),
  });
  return (
    <>
      <ConsequenceBanner reservation={reservation} isFree={isFree} />
      <ConfirmActions
        write={cancellation}
        confirmLabel={t('reservations.cancel.action')}
        dismissLabel={t('reservations.cancel.dismiss')}
        onConfirm={() => cancellation.submit({ id: reservation.id, expectNoCharge: isFree })}
        onClose={onClose}
      />
    </>
  );
}
