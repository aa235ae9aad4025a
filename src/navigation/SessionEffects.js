import { useUnreadCount } from '../features/alerts/useUnreadCount';
import { useLiveUpdates } from '../features/live/useLiveUpdates';
import { useGetOfficeQuery } from '../features/office/api';
import { useGetProfileQuery } from '../features/profile/api';
import { useLanguageSync } from '../features/profile/useLanguageSync';
import {
  useAppIconBadge,
  usePushRegistration,
  usePushUnregistration,
  useRefetchOnPush,
} from '../features/push/hooks';
import { PushPermissionSheet } from '../features/push/PushPermissionSheet';
import { useReservationPages } from '../features/reservations/api';
import { useIsStaff } from '../shared/state/session';
import { useLinkNavigation } from './useLinkNavigation';

/** Runs for as long as someone is signed in. */
export function SessionEffects({ pendingLink }) {
  useGetOfficeQuery();
  useGetProfileQuery();
  useLanguageSync();
  useLiveUpdates();
  usePushRegistration();
  useLinkNavigation(pendingLink);
  useRefetchOnPush();
  useAppIconBadge(useUnreadCount());
  // Keeps My bookings readable offline, even if it was never opened.
  useReservationPages({ period: 'upcoming' }, { skip: useIsStaff() });
  return <PushPermissionSheet />;
}

export function SignedOutEffects() {
  usePushUnregistration();
  return null;
}
