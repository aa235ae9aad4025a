import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Staff open a member's screens with the route parameters `memberId` and `memberName`.
 * `params` passes them on to the next screen, and `subtitle` names the member in the header.
 */
export function useTargetMember() {
  const { t } = useTranslation();
  const { memberId, memberName } = useRoute().params ?? {};
  if (!memberId) return { params: {} };
  return {
    memberId,
    params: { memberId, memberName },
    subtitle: t('common.forMember', { name: memberName }),
  };
}
