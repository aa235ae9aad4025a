import { useGetOfficeQuery } from '../features/office/api';
import { useGetProfileQuery } from '../features/profile/api';
import { useLanguageSync } from '../features/profile/useLanguageSync';
import { useReservationPages } from '../features/reservations/api';
import { useCurrentMember } from '../shared/state/session';

/** Runs for as long as someone is signed in. */
export function SessionEffects() {
  useGetOfficeQuery();
  useGetProfileQuery();
  useLanguageSync();
  // Keeps My bookings readable offline, even if it was never opened.
  useReservationPages({ period: 'upcoming' }, { skip: useCurrentMember().role !== 'member' });
  return null;
}
