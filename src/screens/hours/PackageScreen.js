import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useGetPackageQuery, usePackageUsagePages } from '../../features/packages/api';
import { PackageAdminBar } from '../../features/packages/PackageAdminBar';
import { PackageCard } from '../../features/packages/PackageCard';
import { UsageList } from '../../features/packages/UsageList';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { formatCents, formatDate } from '../../shared/format';
import { useIsAdmin } from '../../shared/state/session';
import { ListRow, QueryContent, RowGroup, Screen, ScrollBody } from '../../shared/ui';

function PackageSummary({ hourPackage }) {
  const { t } = useTranslation();
  const { createdAt, priceCents } = hourPackage;
  return (
    <>
      <PackageCard hourPackage={hourPackage} />
      <RowGroup>
        <ListRow
          icon="tag-outline"
          title={t('packages.purchased')}
          subtitle={formatDate(createdAt, 'shortWithYear')}
          value={priceCents > 0 && formatCents(priceCents)}
        />
      </RowGroup>
    </>
  );
}

export function PackageScreen({ route }) {
  const { t } = useTranslation();
  const { packageId } = route.params;
  const isAdmin = useIsAdmin();
  const { memberId, subtitle } = useTargetMember();
  const packageQuery = useGetPackageQuery({ id: packageId });
  const usageQuery = usePackageUsagePages({ memberId, packageId });
  const query = combineRefetch(packageQuery, usageQuery);
  const hourPackage = query.currentData;
  return (
    <Screen
      title={t('packages.detailTitle')}
      subtitle={subtitle}
      query={query}
      footer={isAdmin && hourPackage && <PackageAdminBar hourPackage={hourPackage} />}
    >
      {hourPackage ? (
        <UsageList
          query={combineRefetch(usageQuery, packageQuery)}
          title={t('packages.usage.memberTitle')}
          header={<PackageSummary hourPackage={hourPackage} />}
        />
      ) : (
        <ScrollBody>
          <QueryContent query={query} errorTitle={t('packages.error')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
