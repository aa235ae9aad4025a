import { useTranslation } from 'react-i18next';
import { buildPhoneUrl, useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { Icon, ListRow, RowGroup, SectionHeader } from '../../shared/ui';
import { useOffice } from '../office/useOffice';

/** The contacts that the office has configured. */
export function HelpLinks() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { receptionPhone, helpUrl, privacyUrl } = useOffice() ?? {};
  const webLinkProps = {
    role: 'link',
    tone: 'neutral',
    trailing: <Icon name="open-in-new" size={18} />,
  };
  const links = [
    {
      url: receptionPhone && buildPhoneUrl(receptionPhone),
      icon: 'phone-outline',
      tone: 'green',
      title: t('profile.help.callReception'),
      subtitle: receptionPhone,
    },
    { ...webLinkProps, url: helpUrl, icon: 'help-circle-outline', title: t('profile.help.guide') },
    {
      ...webLinkProps,
      url: privacyUrl,
      icon: 'file-document-outline',
      title: t('profile.help.privacyPolicy'),
    },
  ].filter(({ url }) => url);

  if (links.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('profile.sections.help')} />
      <RowGroup>
        {links.map(({ url, ...rowProps }) => (
          <ListRow key={rowProps.icon} {...rowProps} onPress={() => openUrl(url)} />
        ))}
      </RowGroup>
    </>
  );
}
