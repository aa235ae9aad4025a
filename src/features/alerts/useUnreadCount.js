import { useCurrentMember } from '../../shared/state/session';
import { useGetUnreadCountsQuery } from './api';

/** Returns the number of unread alerts and notices. It is 0 for staff. */
export function useUnreadCount() {
  const isMember = useCurrentMember()?.role === 'member';
  const { currentData: counts } = useGetUnreadCountsQuery(undefined, { skip: !isMember });
  return counts ? counts.alerts + counts.notices : 0;
}
