import { useTranslation } from 'react-i18next';
import { formatDate, formatTimeRange, joinDetails } from '../../../shared/format';
import { DateTile, InlineBanner, ListRow, RowGroup } from '../../../shared/ui';
import { CostQueryContent } from '../CostQueryContent';
import { formatCost } from '../reservationLabels';

/** @param {{ occurrence: import('../../../shared/api').Schemas['OccurrenceRead'] }} props */
function OccurrenceRow({ occurrence }) {
  const { t } = useTranslation();
  const { start, quote, skipReason } = occurrence;
  return (
    <ListRow
      leading={<DateTile day={start} />}
      title={quote ? formatCost(quote, quote.minutes) : t(`series.skipReasons.${skipReason}`)}
      subtitle={joinDetails(formatDate(start, 'shortWeekday'), formatTimeRange(occurrence))}
      badge={skipReason && { label: t('series.skipped'), tone: 'orange' }}
    />
  );
}

export function SeriesPreview({ query }) {
  const { t } = useTranslation();
  return (
    <CostQueryContent query={query}>
      {({ occurrences, reservationCount }) => (
        <>
          {reservationCount < occurrences.length && (
            <InlineBanner
              tone="orange"
              icon="calendar-remove-outline"
              message={
                reservationCount === 0
                  ? t('series.noneFree')
                  : t('series.skippedCount', { count: occurrences.length - reservationCount })
              }
            />
          )}
          {occurrences[0].quote?.isCancellationFree === false && (
            <InlineBanner tone="orange" message={t('series.startsSoon')} />
          )}
          <RowGroup>
            {occurrences.map((occurrence) => (
              <OccurrenceRow key={occurrence.start} occurrence={occurrence} />
            ))}
          </RowGroup>
        </>
      )}
    </CostQueryContent>
  );
}
