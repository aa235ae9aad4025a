import { useEffect } from 'react';
import {
  useCheckInMemberMutation,
  useCheckOutMemberMutation,
  useGetCheckInStatusQuery,
  useGetSessionCountsQuery,
} from './api';

/** The check-in status of `memberId` or the signed-in member, refetched when its quote expires. */
export function useCheckInStatus(memberId) {
  const query = useGetCheckInStatusQuery({ memberId });
  const { currentData: status, refetch } = query;

  useEffect(() => {
    if (!status?.quote) return undefined;
    const delayMs = Date.parse(status.quote.expiresAt) - Date.parse(status.now);
    const timeoutId = setTimeout(refetch, delayMs);
    return () => clearTimeout(timeoutId);
  }, [status, refetch]);

  return query;
}

/** Returns the check-out mutation if `isCheckedIn`, else the check-in mutation. */
export function useToggleCheckInMutation(isCheckedIn) {
  const checkInMutation = useCheckInMemberMutation();
  const checkOutMutation = useCheckOutMemberMutation();
  return isCheckedIn ? checkOutMutation : checkInMutation;
}

/** The number of sessions that wait for staff: unconfirmed or flagged. */
export function usePendingSessionCount() {
  const { data: counts } = useGetSessionCountsQuery();
  return counts ? counts.unconfirmedCount + counts.flaggedCount : 0;
}
