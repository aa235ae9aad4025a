import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatCents,
  formatDate,
  formatDuration,
  joinDetails,
} from '../../shared/format';
import { Card, SectionHeader, Text } from '../../shared/ui';
import { CATEGORY_ICONS } from '../statement/categories';
import { BarList } from './BarList';
import { ColumnChart } from './ColumnChart';

/** Thousands of reais with one decimal: 1842000 cents is "18,4". */
function formatThousands(cents) {
  return formatAmount(Math.round(cents / 10_000) * 10).slice(0, -1);
}

function ChartSection({ title, caption, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {Boolean(caption) && <Text variant="secondary">{caption}</Text>}
        {children}
      </Card>
    </>
  );
}

/** @param {{ revenue: import('../../shared/api').Schemas['MonthRevenueRead'][] }} props */
export function RevenueChart({ revenue }) {
  const { t } = useTranslation();
  const columns = revenue.map(({ month, totalCents, categories }) => ({
    label: formatDate(month, 'shortMonth'),
    valueLabel: totalCents > 0 && formatThousands(totalCents),
    description: `${formatDate(month, 'monthWithYear')}: ${formatCents(totalCents)}`,
    segments: categories.map((item) => ({
      tone: CATEGORY_ICONS[item.category].tone,
      value: Math.max(0, item.totalCents),
    })),
  }));
  return (
    <ChartSection title={t('reports.revenue.title')} caption={t('reports.revenue.caption')}>
      <ColumnChart columns={columns} />
    </ChartSection>
  );
}

/** @param {{ occupancy: import('../../shared/api').Schemas['OccupancyRead'] }} props */
export function RoomOccupancyChart({ occupancy }) {
  const { t } = useTranslation();
  const rows = occupancy.rooms.map(({ id, name, bookedMinutes, percent }) => ({
    key: id,
    label: name,
    valueLabel: joinDetails(formatDuration(bookedMinutes), `${percent}%`),
    fraction: percent / 100,
  }));
  return (
    <ChartSection
      title={t('reports.rooms.title')}
      caption={t('reports.rooms.caption', { percent: occupancy.percent })}
    >
      <BarList rows={rows} tone="blue" emptyMessage={t('rooms.empty.title')} />
    </ChartSection>
  );
}

/** @param {{ hours: import('../../shared/api').Schemas['HourOccupancyRead'][] }} props */
export function HourOccupancyChart({ hours }) {
  const { t } = useTranslation();
  const [busiestHour] = [...hours].sort((first, second) => second.percent - first.percent);
  const columns = hours.map(({ hour, percent }) => ({
    label: hour % 2 === 0 ? `${hour}h` : '',
    description: `${hour}:00, ${percent}%`,
    segments: [{ tone: hour === busiestHour.hour ? 'orange' : 'blue', value: percent }],
  }));
  const caption =
    busiestHour?.percent > 0 ? t('reports.hours.caption', busiestHour) : t('reports.hours.empty');
  return (
    <ChartSection title={t('reports.hours.title')} caption={caption}>
      <ColumnChart columns={columns} />
    </ChartSection>
  );
}

/** @param {{ companies: import('../../shared/api').Schemas['CompanyConsumptionRead'][] }} props */
export function CompanyChart({ companies }) {
  const { t } = useTranslation();
  const rows = companies.map(({ id, name, totalCents }) => ({
    key: String(id),
    label: name ?? t('reports.companies.none'),
    valueLabel: formatCents(totalCents),
    fraction: totalCents / Math.max(1, companies[0].totalCents),
  }));
  return (
    <ChartSection title={t('reports.companies.title')}>
      <BarList rows={rows} tone="purple" emptyMessage={t('reports.companies.empty')} />
    </ChartSection>
  );
}
