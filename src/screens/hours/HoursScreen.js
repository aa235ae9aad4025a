import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTargetMember } from '../../features/members/useTargetMember';
import { usePackagePages, usePackageUsagePages } from '../../features/packages/api';
import { NoPackageMessage } from '../../features/packages/NoPackage';
import { PackageOverview } from '../../features/packages/PackageOverview';
import { UsageList } from '../../features/packages/UsageList';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { useIsAdmin } from '../../shared/state/session';
import { IconButton, QueryContent, Screen, ScrollBody } from '../../shared/ui';

/** Also a section of the Billing tab, which passes its own `title` and `toolbar`. */
export function HoursScreen({ title, toolbar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { memberId, params, subtitle } = useTargetMember();
  const packageQuery = usePackagePages({ memberId });
  const query = combineRefetch(usePackageUsagePages({ memberId }), packageQuery);
  return (
    <Screen
      title={title ?? t('packages.title')}
      subtitle={subtitle}
      toolbar={toolbar}
      query={query}
      actions={
        isAdmin && (
          <IconButton
            isFilled
            icon="plus"
            label={t('packages.form.createTitle')}
            onPress={() => navigation.navigate('PackageForm', params)}
          />
        )
      }
    >
      {packageQuery.items?.length > 0 ? (
        <UsageList
          query={query}
          title={memberId ? t('packages.usage.memberTitle') : t('packages.usage.title')}
          header={<PackageOverview query={packageQuery} />}
        />
      ) : (
        <ScrollBody query={query}>
          <QueryContent
            query={{ ...packageQuery, refetch: query.refetch }}
            errorTitle={t('packages.listError')}
          >
            {() => <NoPackageMessage />}
          </QueryContent>
        </ScrollBody>
      )}
    </Screen>
  );
}
