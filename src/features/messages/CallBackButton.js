import { useTranslation } from 'react-i18next';
import { buildPhoneUrl, useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { Button } from '../../shared/ui';

export function CallBackButton({ phone, ...buttonProps }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Button
      icon="phone-outline"
      label={t('messages.callBack', { phone })}
      onPress={() => openUrl(buildPhoneUrl(phone))}
      {...buttonProps}
    />
  );
}
