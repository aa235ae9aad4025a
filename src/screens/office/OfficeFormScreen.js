import { useTranslation } from 'react-i18next';
import { useGetOfficeQuery } from '../../features/office/api';
import { OfficeForm } from '../../features/office/OfficeForm';
import { SETTINGS_SECTIONS } from '../../features/office/settingsSections';
import { RecordLoader } from '../../shared/ui';

/** Takes `section`, the name of one of SETTINGS_SECTIONS. */
export function OfficeFormScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetOfficeQuery();
  const section =
    SETTINGS_SECTIONS.find(({ name }) => name === route.params?.section) ?? SETTINGS_SECTIONS[0];
  return (
    <RecordLoader
      query={query}
      title={t(`office.sections.${section.name}`)}
      errorTitle={t('office.error')}
    >
      {(office) => <OfficeForm key={section.name} office={office} section={section} />}
    </RecordLoader>
  );
}
