import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLongDay, formatTimeRange, joinDetails, joinLines } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import { BottomSheet, ListRow, RowGroup, WriteButton, WriteFeedback } from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';
import { ROOM_ICONS } from '../rooms/roomLabels';
import { CancellationStep } from './CancellationStep';
import {
  buildReservationBadge,
  formatCancellationTerms,
  formatCost,
  formatSchedule,
} from './reservationLabels';
import { canChangeOrCancel, getDurationMinutes } from './reservationRules';
import { SeriesCancellationStep } from './series/SeriesCancellationStep';

function CostRow({ reservation, now }) {
  const { t } = useTranslation();
  const icon = reservation.packageId ? 'timer-sand' : 'cash';
  const cost = formatCost(reservation, getDurationMinutes(reservation));
  if (reservation.state === 'cancelled') {
    const texts = reservation.isCostDue
      ? { title: cost, subtitle: t('reservations.details.lateCancellation') }
      : { title: t('reservations.details.notCharged') };
    return <ListRow icon={icon} tone="neutral" {...texts} />;
  }
  const subtitle = canChangeOrCancel(reservation, now) && formatCancellationTerms(reservation, now);
  return <ListRow icon={icon} tone="green" title={cost} subtitle={subtitle} />;
}

/**
 * A reservation's details and actions. Cancel turns the same sheet into the confirmation.
 * @param {{ reservation: import('../../shared/api').Schemas['ReservationRead'] }} props
 */
export function ReservationSheet({ reservation, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const targetMember = useTargetMember();
  const now = useOfficeNow();
  const [isCancelling, setIsCancelling] = useState(false);

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, { ...targetMember.params, ...params });
  }

  if (isCancelling) {
    const Step = reservation.seriesId ? SeriesCancellationStep : CancellationStep;
    const summary = joinLines(
      reservation.title,
      joinDetails(formatSchedule(reservation, now), reservation.roomName),
    );
    return (
      <BottomSheet
        title={reservation.seriesId ? t('series.cancel.title') : t('reservations.cancel.title')}
        subtitle={summary}
        onClose={onClose}
      >
        <Step reservation={reservation} onClose={onClose} />
      </BottomSheet>
    );
  }
  const schedule = joinDetails(formatLongDay(reservation.start, now), formatTimeRange(reservation));
  return (
    <BottomSheet title={reservation.title} subtitle={schedule} onClose={onClose}>
      <RowGroup>
        <ListRow
          {...ROOM_ICONS[reservation.roomType]}
          title={reservation.roomName}
          subtitle={t(`rooms.types.${reservation.roomType}`)}
          badge={buildReservationBadge(reservation)}
        />
        <CostRow reservation={reservation} now={now} />
      </RowGroup>
      {canChangeOrCancel(reservation, now) && (
        <>
          <WriteFeedback />
          <WriteButton
            icon="pencil-outline"
            label={t('reservations.form.changeTitle')}
            onPress={() => openScreen('ReservationForm', { reservationId: reservation.id })}
          />
          <WriteButton
            variant="tonal"
            icon="account-plus-outline"
            label={t('visitors.add')}
            onPress={() => openScreen('VisitorForm', { expectedAt: reservation.start })}
          />
          <WriteButton
            variant="plainDanger"
            label={t('reservations.cancel.action')}
            onPress={() => setIsCancelling(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}
