import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatDuration } from '../../shared/format';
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
import { CostQueryContent } from './CostQueryContent';
import { QuoteDetails } from './QuoteDetails';
import { isSameSlot } from './reservationRules';
import { RoomSelector } from './RoomSelector';
import { ScheduleFields } from './ScheduleFields';
import { RepeatFields } from './series/RepeatFields';
import { SeriesPreview } from './series/SeriesPreview';
import { useSeriesSubmission } from './series/useSeriesSubmission';
import { useClearRefusalOnSlotChange } from './useClearRefusalOnSlotChange';
import { useSingleSubmission } from './useSingleSubmission';
import { useSlotSelection } from './useSlotSelection';

/** A failed `write` refetches the form's queries. If they fail too, only its error is shown. */
function hideRefetchError(query, write) {
  const isWriteUnconfirmed = write.isPending || write.error?.isRetryable;
  return isWriteUnconfirmed && query.currentData ? { ...query, isError: false } : query;
}

/**
 * Books `initialSlot` ({ roomId, start, end }), once or weekly, or changes `reservation`.
 * @param {{ reservation?: import('../../shared/api').Schemas['ReservationRead'] }} props
 */
export function ReservationForm({ reservation, initialSlot = reservation, onSaved }) {
  const { t } = useTranslation();
  const { memberId, subtitle } = useTargetMember();
  const selection = useSlotSelection({ initialSlot, memberId, reservationId: reservation?.id });
  const { roomId, start, end, availabilityQuery } = selection;
  const [weekCount, setWeekCount] = useState(null);
  const form = useForm({
    defaultValues: { title: reservation?.title ?? t('reservations.form.defaultTitle') },
  });

  const slot = { roomId, start, end, memberId };
  const options = { slot, form, onSaved };
  const single = useSingleSubmission({ ...options, reservation, isEnabled: weekCount === null });
  const series = useSeriesSubmission({ ...options, weekCount });
  const submission = weekCount === null ? single : series;
  const isMoved = Boolean(reservation) && !isSameSlot(slot, reservation);
  const hasChanges = form.formState.isDirty || isMoved;
  const needsQuoteRetry = !submission.canSubmit && submission.query.error?.isRetryable;
  const costPlaceholder = submission.query.isError
    ? t('reservations.quote.error')
    : formatDuration(selection.minutes);
  useClearRefusalOnSlotChange(submission.write, slot);

  return (
    <Screen
      title={reservation ? t('reservations.form.changeTitle') : t('reservations.form.createTitle')}
      subtitle={subtitle}
      footer={
        <ActionBar
          write={submission.write}
          offlineMessage={t('reservations.offline')}
          title={submission.costText || costPlaceholder}
          subtitle={submission.scheduleText}
        >
          {needsQuoteRetry ? (
            <WriteButton
              icon="refresh"
              label={t('common.retry')}
              onPress={submission.query.refetch}
            />
          ) : (
            <WriteButton
              write={submission.write}
              label={submission.submitLabel}
              disabled={!submission.canSubmit}
              onPress={form.handleSubmit(submission.submitValues)}
            />
          )}
        </ActionBar>
      }
    >
      <ScrollBody>
        <QueryContent
          query={{
            ...hideRefetchError(availabilityQuery, submission.write),
            currentData: availabilityQuery.data,
          }}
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
              {!single.query.isUninitialized && (
                <CostQueryContent query={hideRefetchError(single.query, single.write)}>
                  {(quote) => <QuoteDetails quote={quote} room={selection.room} />}
                </CostQueryContent>
              )}
              {!reservation && (
                <RepeatFields
                  firstDay={selection.day}
                  weekCount={weekCount}
                  onChange={setWeekCount}
                />
              )}
              {weekCount !== null && (
                <SeriesPreview query={hideRefetchError(series.query, series.write)} />
              )}
            </>
          )}
        </QueryContent>
      </ScrollBody>
      <DiscardGuard hasUnsavedInput={hasChanges && !submission.write.isSuccess} />
    </Screen>
  );
}
