import { useTranslation } from 'react-i18next';
import { formatDay, formatDuration, formatTimeRange, joinDetails } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { ListRow, QueryList, SectionHeader } from '../../shared/ui';
import { buildReservationBadge } from '../reservations/reservationLabels';
import { ROOM_ICONS } from '../rooms/roomLabels';

const SESSION_ICON = { icon: 'login', tone: 'green' };

/** A reservation uses its minutes when it is made, and keeps them after a late cancellation. */
function buildUsageBadge({ reservationState }) {
  if (!reservationState || reservationState === 'completed') return undefined;
  return buildReservationBadge({
    state: reservationState === 'cancelled' ? 'cancelled' : 'booked',
  });
}

function UsageRow({ usage, today }) {
  const { t } = useTranslation();
  const isSession = usage.kind === 'session';
  return (
    <ListRow
      {...(isSession ? SESSION_ICON : ROOM_ICONS[usage.roomType])}
      title={isSession ? t('packages.usage.session') : usage.title}
      subtitle={joinDetails(
        formatDay(usage.start, today),
        isSession ? formatTimeRange(usage) : usage.roomName,
      )}
      value={formatDuration(usage.minutes)}
      badge={buildUsageBadge(usage)}
    />
  );
}

/** The sessions and reservations of the paged `query`, below `header`. */
export function UsageList({ query, title, header }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  return (
    <QueryList
      query={query}
      header={
        <>
          {header}
          <SectionHeader title={title} />
        </>
      }
      renderItem={(usage) => <UsageRow usage={usage} today={today} />}
      empty={{
        icon: 'timer-sand-full',
        tone: 'green',
        title: t('packages.usage.emptyTitle'),
        message: t('packages.usage.emptyMessage'),
      }}
      errorTitle={t('packages.usage.error')}
    />
  );
}
