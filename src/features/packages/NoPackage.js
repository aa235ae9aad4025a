import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents } from '../../shared/format';
import { buildPhoneUrl, useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { useCurrentMember } from '../../shared/state/session';
import { InlineBanner, StateMessage } from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';
import { useOffice } from '../office/openingHours';

function useNoPackageTexts() {
  const { t } = useTranslation();
  const office = useOffice();
  return {
    icon: 'timer-sand-empty',
    title: t('packages.none.title'),
    message:
      office &&
      t('packages.none.message', { price: formatCents(office.payPerUseHourlyPriceCents) }),
  };
}

export function NoPackageBanner() {
  return <InlineBanner {...useNoPackageTexts()} />;
}

/** The empty state of Hours. A member can call reception, and an admin can add a package. */
export function NoPackageMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { params } = useTargetMember();
  const { role } = useCurrentMember();
  const receptionPhone = useOffice()?.receptionPhone;
  const actionsByRole = {
    admin: {
      icon: 'plus',
      label: t('packages.form.createTitle'),
      onPress: () => navigation.navigate('PackageForm', params),
    },
    member: Boolean(receptionPhone) && {
      icon: 'phone-outline',
      label: t('packages.none.action'),
      onPress: () => openUrl(buildPhoneUrl(receptionPhone)),
    },
  };
  return <StateMessage {...useNoPackageTexts()} tone="green" action={actionsByRole[role]} />;
}
