import { useTranslation } from 'react-i18next';
import { formatTimeRange } from '../../../shared/format';
import { useWrite } from '../../../shared/hooks/useWrite';
import { useCreateSeriesMutation, usePreviewSeriesQuery } from '../api';
import { formatCostTotal } from '../reservationLabels';

function listExpectedOccurrences(preview) {
  return preview.occurrences
    .filter(({ quote }) => quote)
    .map(({ start, quote: { priceCents, packageId } }) => ({ start, priceCents, packageId }));
}

/** Previews and books `slot` for `weekCount` weeks. Returns the fields of useSingleSubmission. */
export function useSeriesSubmission({ slot, weekCount, form, onSaved }) {
  const { t } = useTranslation();
  const query = usePreviewSeriesQuery({ ...slot, weekCount }, { skip: !weekCount });
  const preview = query.currentData;
  const count = preview?.reservationCount ?? 0;
  const write = useWrite(useCreateSeriesMutation(), {
    form,
    successMessage: ({ reservations }) => t('series.created', { count: reservations.length }),
    onSuccess: onSaved,
  });

  function submitValues({ title }) {
    const input = { ...slot, weekCount, title };
    const body = { ...input, expectedOccurrences: listExpectedOccurrences(preview) };
    return write.submit({ body }, input);
  }

  return {
    query,
    write,
    submitValues,
    // After a lost response the series may exist, so its own dates are previewed as taken.
    canSubmit: count > 0 || Boolean(preview && write.error?.isRetryable),
    costText: count > 0 && formatCostTotal(preview),
    scheduleText: t('series.schedule', { times: formatTimeRange(slot) }),
    submitLabel: count > 0 ? t('series.confirm', { count }) : t('reservations.form.confirm'),
  };
}
