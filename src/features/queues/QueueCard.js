import { formatCents, formatTimeAgo, getTimeOfDay, joinDetails } from '../../shared/format';
import { useOfficeNow } from '../../shared/state/clock';
import { Avatar, Card, CardHeader, StatusBadge } from '../../shared/ui';

/** An order or print job in a queue, with its waiting time or, if `isDone`, its closing time. */
export function QueueCard({ entry, priceCents, badge, isDone, children }) {
  const now = useOfficeNow();
  const time = isDone ? getTimeOfDay(entry.updatedAt) : formatTimeAgo(entry.createdAt, now);
  return (
    <Card role="group" aria-label={entry.memberName}>
      <CardHeader
        leading={<Avatar name={entry.memberName} />}
        title={entry.memberName}
        subtitle={joinDetails(time, priceCents !== null && formatCents(priceCents))}
        trailing={<StatusBadge {...badge} />}
      />
      {children}
    </Card>
  );
}
