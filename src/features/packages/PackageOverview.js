import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Touchable } from '../../shared/ui';
import { useTargetMember } from '../members/useTargetMember';
import { NoPackageBanner } from './NoPackage';
import { PackageCard } from './PackageCard';
import { isPackageUsable } from './packageLabels';
import { useBuyHoursAction } from './useBuyHoursAction';

/**
 * One card per package, each opening that package's usage.
 * @param {{ packages: import('../../shared/api').Schemas['PackageRead'][] }} props
 */
function PackageLinks({ packages }) {
  const navigation = useNavigation();
  const { params } = useTargetMember();
  return packages.map((hourPackage) => (
    <Touchable
      key={hourPackage.id}
      onPress={() => navigation.navigate('Package', { ...params, packageId: hourPackage.id })}
    >
      <PackageCard hourPackage={hourPackage} trailing={<Icon name="chevron-right" />} />
    </Touchable>
  ));
}

/** @param {{ packages: import('../../shared/api').Schemas['PackageRead'][] }} props */
export function UsablePackages({ packages }) {
  const usablePackages = packages.filter(isPackageUsable);
  if (usablePackages.length === 0) return <NoPackageBanner />;
  return <PackageLinks packages={usablePackages} />;
}

/** Every usable package of the paged `query`, then the last one that ended, or all on request. */
export function PackageOverview({ query }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const buyHoursAction = useBuyHoursAction();
  const needsHours = query.items.every(({ state }) => state !== 'active');
  const endedPackages = query.items.filter((hourPackage) => !isPackageUsable(hourPackage));
  const visiblePackages = isExpanded ? endedPackages : endedPackages.slice(0, 1);

  function showEarlierPackages() {
    setIsExpanded(true);
    if (query.hasNextPage) query.fetchNextPage();
  }

  return (
    <>
      <UsablePackages packages={query.items} />
      {needsHours && buyHoursAction && <Button isCompact variant="tonal" {...buyHoursAction} />}
      <PackageLinks packages={visiblePackages} />
      {(query.hasNextPage || visiblePackages.length < endedPackages.length) && (
        <Button
          isCompact
          variant="plain"
          label={t('packages.showEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={showEarlierPackages}
        />
      )}
    </>
  );
}
