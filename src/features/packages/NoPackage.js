import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCents } from '../../shared/format';
import { useIsAdmin } from '../../shared/state/session';
import { InlineBanner, StateMessage } from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';
import { useOffice } from '../office/useOffice';
import { useBuyHoursAction } from './useBuyHoursAction';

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
  const { params } = useTargetMember();
  const buyHoursAction = useBuyHoursAction();
  const addPackageAction = {
    icon: 'plus',
    label: t('packages.form.createTitle'),
    onPress: () => navigation.navigate('PackageForm', params),
  };
  const action = useIsAdmin() ? addPackageAction : buyHoursAction;
  return <StateMessage {...useNoPackageTexts()} tone="green" action={action} />;
}
