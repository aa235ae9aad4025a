import { useCurrentMember } from '../../shared/state/session';

export function useIsAdmin() {
  return useCurrentMember().role === 'admin';
}
