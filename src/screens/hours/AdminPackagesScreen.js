import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfficePackagePages } from '../../features/packages/api';
import {
  buildPackageBadge,
  formatPackageName,
  formatValidity,
  isPackageUsable,
} from '../../features/packages/packageLabels';
import { formatDuration, joinLines } from '../../shared/format';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { useSearch } from '../../shared/hooks/useSearch';
import { useOfficeToday } from '../../shared/state/clock';
import {
  ActionBar,
  Avatar,
  ChipGroup,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  WriteButton,
} from '../../shared/ui';

const FILTERS = ['usable', 'low', 'ended'];

export function AdminPackagesScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const isNarrow = useIsNarrowWindow();
  const [filter, setFilter] = useState('usable');
  const { searchQuery, searchFieldProps } = useSearch();
  const query = useOfficePackagePages({ filter, q: searchQuery });

  function renderPackage(hourPackage) {
    const { id: packageId, memberId, memberName, remainingMinutes } = hourPackage;
    return (
      <ListRow
        leading={!isNarrow && <Avatar name={memberName} />}
        title={memberName}
        subtitle={joinLines(formatPackageName(hourPackage), formatValidity(hourPackage, today))}
        value={
          isPackageUsable(hourPackage) &&
          t('packages.left', { duration: formatDuration(remainingMinutes) })
        }
        badge={buildPackageBadge(hourPackage)}
        onPress={() => navigation.navigate('Package', { packageId, memberId, memberName })}
      />
    );
  }

  return (
    <Screen
      title={t('packages.admin.title')}
      query={query}
      toolbar={
        <>
          <SearchField label={t('members.searchPlaceholder')} {...searchFieldProps} />
          <ChipGroup
            label={t('common.filter')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`packages.filters.${value}.label`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={
        <ActionBar>
          <WriteButton
            icon="plus"
            label={t('packages.form.createTitle')}
            onPress={() => navigation.navigate('PackageForm')}
          />
        </ActionBar>
      }
    >
      <QueryList
        key={filter}
        query={query}
        renderItem={renderPackage}
        empty={{
          icon: 'timer-sand',
          tone: 'green',
          title: searchQuery ? t('packages.admin.noMatch') : t(`packages.filters.${filter}.empty`),
          message: searchQuery ? t('members.searchHint') : t('packages.admin.emptyMessage'),
        }}
        errorTitle={t('packages.listError')}
      />
    </Screen>
  );
}
