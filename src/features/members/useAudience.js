import { useTargetMember } from './useTargetMember';

/** Returns the translation context of a text that differs for staff who act for a member. */
export function useAudience() {
  return useTargetMember().memberId ? 'staff' : 'member';
}
