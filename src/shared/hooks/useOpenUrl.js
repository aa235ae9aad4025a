import { useTranslation } from 'react-i18next';
import { useServices } from '../config/services';
import { useShowSnackbar } from '../state/snackbar';

export function buildPhoneUrl(phone) {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** Returns a function that opens a URL, or reports that no app on the phone handles it. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showSnackbar = useShowSnackbar();
  return (url) =>
    links.openUrl(url).catch(() => showSnackbar(t('common.errors.openUrl'), { isError: true }));
}
