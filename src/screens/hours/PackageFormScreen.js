import { useTranslation } from 'react-i18next';
import { useGetPackageQuery } from '../../features/packages/api';
import { PackageForm } from '../../features/packages/PackageForm';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';

/** Edits the package `packageId`, or adds one, for the target member if there is one. */
export function PackageFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const query = useGetPackageQuery({ id: params.packageId }, { skip: !params.packageId });
  const hourPackage = query.currentData;
  if (params.packageId && !hourPackage) {
    return (
      <Screen title={t('packages.form.editTitle')}>
        <ScrollBody>
          <QueryContent query={query} errorTitle={t('packages.error')} />
        </ScrollBody>
      </Screen>
    );
  }
  const { memberId, memberName } = hourPackage ?? params;
  return (
    <PackageForm
      hourPackage={hourPackage}
      memberId={memberId}
      memberName={memberName}
      onSaved={() => navigation.goBack()}
    />
  );
}
