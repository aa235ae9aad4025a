import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AlertList } from '../../features/alerts/AlertList';
import {
  useAlertPages,
  useGetUnreadCountsQuery,
  useMarkAllAlertsReadMutation,
} from '../../features/alerts/api';
import { UnreadSummary } from '../../features/alerts/UnreadSummary';
import { useMarkAllNoticesReadMutation, useNoticePages } from '../../features/notices/api';
import { NoticeList } from '../../features/notices/NoticeList';
import { NotificationsOffBanner } from '../../features/push/NotificationsOffBanner';
import { combineRefetch } from '../../shared/api/combineRefetch';
import { joinDetails } from '../../shared/format';
import { useEnumParam } from '../../shared/hooks/useEnumParam';
import { LinkButton, Row, Screen, SegmentedControl } from '../../shared/ui';

const POLLING_INTERVAL_MS = 30_000;

/** Takes `section`: "frontDesk" (the default) or "notices". */
export function AlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const pollingOptions = {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
  const countsQuery = useGetUnreadCountsQuery(undefined, pollingOptions);
  const sections = {
    frontDesk: {
      List: AlertList,
      query: useAlertPages({}, pollingOptions),
      markAllMutation: useMarkAllAlertsReadMutation(),
      unreadCount: countsQuery.data?.alerts,
    },
    notices: {
      List: NoticeList,
      query: useNoticePages({}, pollingOptions),
      markAllMutation: useMarkAllNoticesReadMutation(),
      unreadCount: countsQuery.data?.notices,
    },
  };
  const [sectionName, setSectionName] = useEnumParam('section', Object.keys(sections));
  const { List, markAllMutation, unreadCount } = sections[sectionName];
  const otherSection = sectionName === 'notices' ? sections.frontDesk : sections.notices;
  // The counts and both lists are refetched together, so that they agree.
  const query = combineRefetch(sections[sectionName].query, otherSection.query, countsQuery);

  return (
    <Screen
      title={t('alerts.title')}
      query={query}
      actions={
        <Row gap="lg">
          <LinkButton label={t('visitors.link')} onPress={() => navigation.navigate('Visitors')} />
          <LinkButton label={t('messages.title')} onPress={() => navigation.navigate('Messages')} />
        </Row>
      }
      toolbar={
        <SegmentedControl
          options={Object.entries(sections).map(([value, section]) => ({
            value,
            label: joinDetails(t(`alerts.sections.${value}`), section.unreadCount),
          }))}
          value={sectionName}
          onChange={setSectionName}
        />
      }
    >
      <List
        query={query}
        header={
          <>
            <NotificationsOffBanner />
            {query.items?.length > 0 && (
              <UnreadSummary count={unreadCount} markAllMutation={markAllMutation} />
            )}
          </>
        }
      />
    </Screen>
  );
}
