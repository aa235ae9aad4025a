import { useTranslation } from 'react-i18next';
import { getFirstName, getTimeOfDay, joinDetails } from '../../shared/format';
import { ListRow, QuotedNote, RowCard } from '../../shared/ui';
import { buildReplyBadge, ENTRY_ICONS } from '../alerts/alertLabels';
import { NextStateButton } from '../queues/NextStateButton';
import { QueueList } from '../queues/QueueList';
import { useRecordVisitorArrivalMutation } from './api';

const isPending = (visitor) => visitor.arrivedAt === null;

function PendingVisitorCard({ visitor }) {
  const { t } = useTranslation();
  const name = getFirstName(visitor.memberName);
  const mutation = useRecordVisitorArrivalMutation();
  return (
    <RowCard
      row={
        <ListRow
          {...ENTRY_ICONS.visitor}
          title={visitor.name}
          subtitle={t('common.forMember', { name: visitor.memberName })}
          value={getTimeOfDay(visitor.expectedAt)}
        />
      }
    >
      <QuotedNote note={visitor.note} />
      <NextStateButton
        mutation={mutation}
        args={{ id: visitor.id }}
        icon="bell-ring-outline"
        label={t('visitors.today.recordArrival', { name })}
        successMessage={t('reception.form.sent', { name })}
      />
    </RowCard>
  );
}

function ArrivedVisitorRow({ visitor }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="account-check-outline"
      tone="neutral"
      title={visitor.name}
      subtitle={joinDetails(
        t('common.forMember', { name: visitor.memberName }),
        getTimeOfDay(visitor.arrivedAt),
      )}
      badge={
        visitor.reply ? buildReplyBadge(visitor.reply) : { label: t('visitors.today.noReply') }
      }
    />
  );
}

/** Reception's list of today's visitors: those still expected, then those who arrived. */
export function TodayVisitorList({ query }) {
  const { t } = useTranslation();
  const visitors = query.items ?? [];
  return (
    <QueueList
      query={query}
      items={[...visitors.filter(isPending), ...visitors.filter((visitor) => !isPending(visitor))]}
      isCard={isPending}
      getSectionTitle={(visitor) =>
        isPending(visitor) ? t('visitors.today.expected') : t('visitors.today.arrived')
      }
      renderItem={(visitor) =>
        isPending(visitor) ? (
          <PendingVisitorCard key={visitor.id} visitor={visitor} />
        ) : (
          <ArrivedVisitorRow visitor={visitor} />
        )
      }
      empty={{
        icon: 'account-clock-outline',
        tone: 'green',
        title: t('visitors.today.emptyTitle'),
        message: t('visitors.today.emptyMessage'),
      }}
      errorTitle={t('visitors.error')}
    />
  );
}
