import { useTranslation } from 'react-i18next';
import { useGetPackageQuery } from '../../features/packages/api';
import { PackageForm } from '../../features/packages/PackageForm';
import { RecordLoader } from '../../shared/ui';

/** Edits the package `packageId`, or adds one, for the target member if there is one. */
export function PackageFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const query = useGetPackageQuery({ id: params.packageId }, { skip: !params.packageId });

  return (
    <RecordLoader
      query={query}
      title={t('packages.form.editTitle')}
      errorTitle={t('packages.error')}
    >
      {(hourPackage) => (
        <PackageForm
          hourPackage={hourPackage}
          memberId={hourPackage?.memberId ?? params.memberId}
          memberName={hourPackage?.memberName ?? params.memberName}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordLoader>
  );
}
