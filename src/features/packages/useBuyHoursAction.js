import { useTranslation } from 'react-i18next';
import { buildPhoneUrl, useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { useIsStaff } from '../../shared/state/session';
import { useOffice } from '../office/useOffice';

/** Returns the props of a member's Button that calls reception, if the office has a phone. */
export function useBuyHoursAction() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isStaff = useIsStaff();
  const receptionPhone = useOffice()?.receptionPhone;
  if (isStaff || !receptionPhone) return undefined;
  return {
    icon: 'phone-outline',
    label: t('packages.buyHours'),
    onPress: () => openUrl(buildPhoneUrl(receptionPhone)),
  };
}
