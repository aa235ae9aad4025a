import { formatDuration } from '../../shared/format';
import { ListRow } from '../../shared/ui';
import { buildSessionBadge } from './sessionLabels';

/**
 * A row with a session's billed time and state. Only a closed session calls `onSelect`.
 * @param {{ session: import('../../shared/api').Schemas['SessionRead'] }} props
 */
export function SessionRow({ session, onSelect, ...rowProps }) {
  const closedProps = session.outAt && {
    value: formatDuration(session.minutes),
    onPress: () => onSelect(session),
  };
  return <ListRow badge={buildSessionBadge(session)} {...closedProps} {...rowProps} />;
}
