import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../shared/hooks/useIsLargeText';
import { buildPhoneUrl, useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { Button } from '../../shared/ui';

export function CallBackButton({ phone, ...buttonProps }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isLargeText = useIsLargeText();
  const label = t('messages.callBack', { phone });
  return (
    <Button
      icon="phone-outline"
      label={isLargeText ? phone : label}
      aria-label={label}
      onPress={() => openUrl(buildPhoneUrl(phone))}
      {...buttonProps}
    />
  );
}
