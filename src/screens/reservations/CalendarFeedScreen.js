import { useTranslation } from 'react-i18next';
import {
  useCreateCalendarFeedMutation,
  useGetCalendarFeedQuery,
} from '../../features/calendarFeed/api';
import { FeedLinkActions } from '../../features/calendarFeed/FeedLinkActions';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollBody,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';

const FACT_ICONS = {
  bookings: { icon: 'calendar-check-outline', tone: 'blue' },
  updates: { icon: 'sync', tone: 'green' },
  privacy: { icon: 'lock-outline', tone: 'purple' },
};

export function CalendarFeedScreen() {
  const { t } = useTranslation();
  const query = useGetCalendarFeedQuery();
  const creation = useWrite(useCreateCalendarFeedMutation(), {
    successMessage: t('calendarFeed.created'),
  });
  return (
    <Screen title={t('calendarFeed.title')} query={query}>
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('calendarFeed.error')} skeletonRowCount={3}>
          {({ url }) => (
            <>
              <RowGroup>
                {Object.entries(FACT_ICONS).map(([name, iconProps]) => (
                  <ListRow
                    key={name}
                    {...iconProps}
                    title={t(`calendarFeed.facts.${name}.title`)}
                    subtitle={t(`calendarFeed.facts.${name}.message`)}
                  />
                ))}
              </RowGroup>
              {url ? (
                <FeedLinkActions url={url} />
              ) : (
                <>
                  <WriteFeedback write={creation} />
                  <WriteButton
                    write={creation}
                    icon="link-variant"
                    label={t('calendarFeed.create')}
                    onPress={creation.submit}
                  />
                </>
              )}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
