import { useTranslation } from 'react-i18next';
import { formatCents, formatDuration, joinDetails } from '../../shared/format';
import { useIsOnline } from '../../shared/state/network';
import { ListRow, RowGroup } from '../../shared/ui';
import { formatElapsedTime } from './sessionLabels';

/** Shows the hourly price and, with `cost`, its pay-per-use minutes and their price. */
function PayPerUseRow({ hourlyPriceCents, cost }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="cash"
      tone="orange"
      title={t('checkins.cost.payPerUse')}
      subtitle={joinDetails(
        cost && formatDuration(cost.payPerUseMinutes),
        t('checkins.cost.hourlyPrice', { price: formatCents(hourlyPriceCents) }),
      )}
      value={cost && formatCents(cost.priceCents)}
    />
  );
}

/** The package balance or hourly price, and the quote of an open session. `query` has loaded. */
export function CheckInStatusCard({ query, quoteTitle, onOpenHours }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { quote, remainingPackageMinutes, hourlyPriceCents } = query.currentData;
  const balance = { duration: formatDuration(remainingPackageMinutes) };
  // A quote that cannot be refreshed would understate the cost.
  if (quote && (!isOnline || query.isError)) return null;
  return (
    <RowGroup>
      {quote && (
        <ListRow
          icon="timer-outline"
          title={quoteTitle}
          subtitle={t('checkins.cost.steps')}
          value={formatDuration(quote.minutes)}
        />
      )}
      {(remainingPackageMinutes > 0 || quote?.packageMinutes > 0) && (
        <ListRow
          icon="timer-sand"
          tone="green"
          title={t('checkins.cost.packageHours')}
          subtitle={
            quote ? t('checkins.cost.leftAfterwards', balance) : t('packages.left', balance)
          }
          onPress={onOpenHours}
        />
      )}
      {remainingPackageMinutes === 0 && (
        <PayPerUseRow hourlyPriceCents={hourlyPriceCents} cost={quote} />
      )}
    </RowGroup>
  );
}

/**
 * The duration of a closed session, the hours deducted and any pay-per-use amount.
 * @param {{ session: import('../../shared/api').Schemas['SessionRead'] }} props
 */
export function SessionCostCard({ session }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="timer-outline"
        title={t('checkins.cost.duration')}
        subtitle={t('checkins.cost.countedAs', { duration: formatDuration(session.minutes) })}
        value={formatElapsedTime(session, session.outAt)}
      />
      {session.packageMinutes > 0 && (
        <ListRow
          icon="timer-sand"
          tone="green"
          title={t('checkins.cost.deducted')}
          subtitle={t('checkins.cost.fromPackages')}
          value={formatDuration(session.packageMinutes)}
        />
      )}
      {session.payPerUseMinutes > 0 && (
        <PayPerUseRow hourlyPriceCents={session.hourlyPriceCents} cost={session} />
      )}
    </RowGroup>
  );
}
