import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatDuration } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useOfficeToday } from '../../shared/state/clock';
import {
  ActionBar,
  DiscardGuard,
  FormField,
  QueryContent,
  Screen,
  ScrollBody,
  WriteButton,
} from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';
import {
  useCreateReservationMutation,
  useQuoteReservationQuery,
  useUpdateReservationMutation,
} from './api';
import { QuoteBanners } from './QuoteBanners';
import { formatCost, formatSchedule } from './reservationLabels';
import { RoomSelector } from './RoomSelector';
import { ScheduleFields } from './ScheduleFields';
import { useSlotSelection } from './useSlotSelection';

/** Books `initialSlot` ({ roomId, start, end }), or changes `reservation`. */
export function ReservationForm({ reservation, initialSlot = reservation, onSaved }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { memberId, subtitle } = useTargetMember();
  const reservationId = reservation?.id;
  const selection = useSlotSelection({ initialSlot, memberId, reservationId });
  const { roomId, start, end, minutes, availabilityQuery } = selection;
  const form = useForm({
    defaultValues: { title: reservation?.title ?? t('reservations.form.defaultTitle') },
  });

  // A change of title alone keeps the reservation's cost, so it needs no quote.
  const isSlotUnchanged =
    roomId === reservation?.roomId && start === reservation.start && end === reservation.end;
  const quoteQuery = useQuoteReservationQuery(
    { roomId, start, end, memberId, reservationId },
    { skip: isSlotUnchanged },
  );
  const cost = isSlotUnchanged ? reservation : quoteQuery.currentData;

  const createMutation = useCreateReservationMutation();
  const updateMutation = useUpdateReservationMutation();
  const save = useWrite(reservation ? updateMutation : createMutation, {
    form,
    successMessage: reservation ? t('reservations.form.changed') : t('reservations.form.created'),
    onSuccess: onSaved,
  });
  const submitForm = form.handleSubmit(({ title }) => {
    const input = { roomId, start, end, title, memberId };
    return save.submit(
      { id: reservationId, body: { ...input, expectedPriceCents: cost.priceCents } },
      input,
    );
  });

  return (
    <Screen
      title={reservation ? t('reservations.form.changeTitle') : t('reservations.form.createTitle')}
      subtitle={subtitle}
      footer={
        <ActionBar
          write={save}
          offlineMessage={t('reservations.offline')}
          title={cost ? formatCost(cost, minutes) : formatDuration(minutes)}
          subtitle={formatSchedule(selection, today)}
        >
          <WriteButton
            write={save}
            label={reservation ? t('common.saveChanges') : t('reservations.form.confirm')}
            disabled={!cost}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <ScrollBody>
        <QueryContent
          query={{ ...availabilityQuery, currentData: availabilityQuery.data }}
          errorTitle={t('rooms.error')}
        >
          {() => (
            <>
              <RoomSelector selection={selection} />
              <ScheduleFields selection={selection} />
              <FormField
                control={form.control}
                name="title"
                label={t('reservations.form.title')}
                limits={inputLimits.ReservationCreate.title}
                selectTextOnFocus
                enterKeyHint="done"
              />
              {!isSlotUnchanged && <QuoteBanners query={quoteQuery} />}
            </>
          )}
        </QueryContent>
      </ScrollBody>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
