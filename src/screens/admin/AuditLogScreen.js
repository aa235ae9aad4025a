import { useTranslation } from 'react-i18next';
import { useAuditEntryPages } from '../../features/reports/api';
import { formatDayHeading, getTimeOfDay, joinDetails, joinLines } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { Avatar, ListRow, QueryList, Screen } from '../../shared/ui';

/** @param {{ entry: import('../../shared/api').Schemas['AuditEntryRead'] }} props */
function AuditEntryRow({ entry: { actorName, memberName, description, createdAt } }) {
  const { t } = useTranslation();
  const target = memberName && t('common.forMember', { name: memberName });
  return (
    <ListRow
      {...(actorName
        ? { leading: <Avatar name={actorName} /> }
        : { icon: 'account-off-outline', tone: 'neutral' })}
      title={actorName ?? t('reports.audit.deletedAccount')}
      subtitle={joinLines(description, joinDetails(target, getTimeOfDay(createdAt)))}
    />
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const query = useAuditEntryPages();
  return (
    <Screen title={t('reports.audit.title')} query={query}>
      <QueryList
        query={query}
        getSectionTitle={(entry) => formatDayHeading(entry.createdAt, today)}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        empty={{
          icon: 'history',
          title: t('reports.audit.emptyTitle'),
          message: t('reports.audit.emptyMessage'),
        }}
        errorTitle={t('reports.audit.error')}
      />
    </Screen>
  );
}
