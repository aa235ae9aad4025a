import { useTranslation } from 'react-i18next';
import { buildPhoneUrl, useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { useIsStaff } from '../../shared/state/session';
import { InlineBanner } from '../../shared/ui';
import { useGetOfficeQuery } from '../office/api';

export function NoSlipBanner() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isStaff = useIsStaff();
  const phone = useGetOfficeQuery().data?.receptionPhone;
  const callAction = {
    label: t('invoices.slip.callReception'),
    onPress: () => openUrl(buildPhoneUrl(phone)),
  };
  return (
    <InlineBanner
      tone="neutral"
      icon="barcode-off"
      message={isStaff ? t('invoices.slip.unavailableToStaff') : t('invoices.slip.unavailable')}
      action={phone && !isStaff ? callAction : undefined}
    />
  );
}
