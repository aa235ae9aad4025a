import { useTranslation } from 'react-i18next';
import { getFirstName, getTimeOfDay, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  ListRow,
  QueryList,
  QuotedNote,
  RowCard,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { buildReplyBadge, ENTRY_ICONS } from '../alerts/alertLabels';
import { useRecordVisitorArrivalMutation } from './api';

const isPending = (visitor) => visitor.arrivedAt === null;

function PendingVisitorCard({ visitor }) {
  const { t } = useTranslation();
  const name = getFirstName(visitor.memberName);
  const arrival = useWrite(useRecordVisitorArrivalMutation(), {
    successMessage: t('reception.form.sent', { name }),
  });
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
      <WriteButton
        isCompact
        write={arrival}
        icon="bell-ring-outline"
        label={t('visitors.today.recordArrival', { name })}
        onPress={() => arrival.submit({ id: visitor.id })}
      />
      <WriteFeedback write={arrival} />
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
    <QueryList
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
