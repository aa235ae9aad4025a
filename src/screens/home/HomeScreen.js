import { useTranslation } from 'react-i18next';
import { LatestAlerts } from '../../features/alerts/LatestAlerts';
import { useGetHomeQuery } from '../../features/home/api';
import { HomeActions } from '../../features/home/HomeActions';
import { HomeHeader } from '../../features/home/HomeHeader';
import { OverdueBanner } from '../../features/invoices/OverdueBanner';
import { TodayReservations } from '../../features/reservations/TodayReservations';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';

export function HomeScreen() {
  const { t } = useTranslation();
  const query = useGetHomeQuery();
  return (
    <Screen header={<HomeHeader home={query.currentData} />} query={query}>
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('home.error')}>
          {(home) => (
            <>
              <OverdueBanner overdue={home.overdue} />
              <HomeActions home={home} />
              <TodayReservations home={home} />
              <LatestAlerts alerts={home.latestAlerts} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
