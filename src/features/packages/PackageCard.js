import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { Card, Column, ProgressBar, Row, StatusBadge, Text } from '../../shared/ui';
import {
  buildPackageBadge,
  formatPackageName,
  formatValidity,
  isPackageUsable,
} from './packageLabels';

/** @param {{ hourPackage: import('../../shared/api').Schemas['PackageRead'] }} props */
export function PackageCard({ hourPackage, trailing }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { usedMinutes, totalMinutes, remainingMinutes } = hourPackage;
  const isUsable = isPackageUsable(hourPackage);
  const badge = buildPackageBadge(hourPackage);
  return (
    <Card>
      <Column>
        <Row gap="xs">
          <Column isFlexible>
            <Text variant={isUsable ? 'secondary' : 'bodyStrong'}>
              {formatPackageName(hourPackage)}
            </Text>
          </Column>
          {badge && <StatusBadge {...badge} />}
          {trailing}
        </Row>
        {isUsable && (
          <Text variant="title">
            {t('packages.left', { duration: formatDuration(remainingMinutes) })}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        <ProgressBar
          label={t('packages.usedLabel')}
          fraction={usedMinutes / totalMinutes}
          tone={badge?.tone}
        />
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="secondary">
            {t('packages.used', {
              used: formatDuration(usedMinutes),
              total: formatDuration(totalMinutes),
            })}
          </Text>
          <Text variant="secondary">{formatValidity(hourPackage, today)}</Text>
        </Row>
      </Column>
    </Card>
  );
}
