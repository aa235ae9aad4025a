import { useTranslation } from 'react-i18next';
import { getFirstName, getTimeOfDay } from '../../shared/format';
import { Card, CardHeader, IconCircle, QuotedNote, Row, StatusBadge, Text } from '../../shared/ui';
import { buildReplyBadge, ENTRY_ICONS } from '../alerts/alertLabels';
import { NextStateButton } from '../queues/NextStateButton';
import { QueueList } from '../queues/QueueList';
import { useRecordVisitorArrivalMutation } from './api';

const isPending = (visitor) => visitor.arrivedAt === null;

function ArrivalButton({ visitor }) {
  const { t } = useTranslation();
  const mutation = useRecordVisitorArrivalMutation();
  const name = getFirstName(visitor.memberName);
  return (
    <NextStateButton
      mutation={mutation}
      args={{ id: visitor.id }}
      icon="bell-ring-outline"
      label={t('visitors.today.recordArrival', { name })}
      successMessage={t('reception.form.sent', { name })}
    />
  );
}

function VisitorCard({ visitor }) {
  const { t } = useTranslation();
  const replyBadge = visitor.reply
    ? buildReplyBadge(visitor.reply)
    : { label: t('visitors.today.noReply') };
  return (
    <Card>
      <CardHeader
        leading={<IconCircle {...ENTRY_ICONS.visitor} />}
        title={visitor.name}
        subtitle={t('common.forMember', { name: visitor.memberName })}
        trailing={
          <Text variant="bodyStrong" isTabular>
            {getTimeOfDay(visitor.arrivedAt ?? visitor.expectedAt)}
          </Text>
        }
      />
      <QuotedNote note={visitor.note} />
      {isPending(visitor) ? (
        <ArrivalButton visitor={visitor} />
      ) : (
        <Row>
          <StatusBadge {...replyBadge} />
        </Row>
      )}
    </Card>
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
      getSectionTitle={(visitor) =>
        isPending(visitor) ? t('visitors.today.expected') : t('visitors.today.arrived')
      }
      renderItem={(visitor) => <VisitorCard key={visitor.id} visitor={visitor} />}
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
