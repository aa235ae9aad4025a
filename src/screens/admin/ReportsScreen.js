import { useTranslation } from 'react-i18next';
import { MonthCard } from '../../features/charges/MonthCard';
import { useMonthParam } from '../../features/charges/useMonthParam';
import { useGetReportQuery } from '../../features/reports/api';
import {
  CompanyChart,
  HourOccupancyChart,
  RevenueChart,
  RoomOccupancyChart,
} from '../../features/reports/ReportCharts';
import { CategoryTotals } from '../../features/statement/CategoryTotals';
import { getMonth } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';

export function ReportsScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useMonthParam(getMonth(useOfficeToday()));
  const query = useGetReportQuery({ month });
  const monthRevenue = query.currentData?.revenue.at(-1);
  return (
    <Screen title={t('reports.title')} query={query}>
      <ScrollBody query={query}>
        <MonthCard month={month} totalCents={monthRevenue?.totalCents} onMonthChange={setMonth}>
          {monthRevenue && <CategoryTotals categories={monthRevenue.categories} />}
        </MonthCard>
        <QueryContent query={query} errorTitle={t('reports.error')}>
          {({ revenue, occupancy, companies }) => (
            <>
              <RevenueChart revenue={revenue} />
              <RoomOccupancyChart occupancy={occupancy} />
              <HourOccupancyChart hours={occupancy.hours} />
              <CompanyChart companies={companies} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
