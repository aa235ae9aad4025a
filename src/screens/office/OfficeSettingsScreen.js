import { useTranslation } from 'react-i18next';
import { useGetOfficeQuery, useListAffectedReservationsQuery } from '../../features/office/api';
import { SETTINGS_SECTIONS } from '../../features/office/settingsSections';
import { useOfficeToday } from '../../shared/state/clock';
import { InlineBanner, ListRow, QueryContent, RowGroup, Screen, ScrollBody } from '../../shared/ui';

export function OfficeSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const query = useGetOfficeQuery();
  const affectedCount = useListAffectedReservationsQuery().data?.items.length;
  return (
    <Screen title={t('office.title')} query={query}>
      <ScrollBody query={query}>
        {affectedCount > 0 && (
          <InlineBanner
            tone="orange"
            icon="calendar-alert-outline"
            title={t('office.affected.count', { count: affectedCount })}
            onPress={() => navigation.navigate('AffectedReservations')}
          />
        )}
        <QueryContent query={query} errorTitle={t('office.error')}>
          {(office) => (
            <RowGroup>
              {SETTINGS_SECTIONS.map(({ name, icon, tone, buildSummary }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  title={t(`office.sections.${name}`)}
                  subtitle={buildSummary(office, today) || t('office.notSet')}
                  onPress={() => navigation.navigate('OfficeForm', { section: name })}
                />
              ))}
            </RowGroup>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
