import { useTranslation } from 'react-i18next';
import { formatCents, getFirstName } from '../../shared/format';
import { Column, QuotedNote, Row, Text, WriteButton } from '../../shared/ui';
import { NextStateButton } from '../queues/NextStateButton';
import { QueueCard } from '../queues/QueueCard';
import { useUpdateOrderMutation } from './api';
import { buildOrderBadge, formatOrderLines, getBillableCents } from './orderLabels';

function OrderActions({ order, onCancel }) {
  const { t } = useTranslation();
  const prepareMutation = useUpdateOrderMutation();
  const deliverMutation = useUpdateOrderMutation();
  const values = { name: getFirstName(order.memberName), price: formatCents(order.totalCents) };
  return (
    <Row gap="sm" isWrapping>
      {order.state === 'sent' && (
        <>
          <WriteButton
            isCompact
            isFlexible
            variant="plain"
            label={t('orders.queue.cancel')}
            onPress={onCancel}
          />
          <NextStateButton
            mutation={prepareMutation}
            args={{ id: order.id, body: { state: 'preparing' } }}
            variant="tonal"
            label={t('orders.queue.prepare')}
            successMessage={t('orders.queue.preparing', values)}
          />
        </>
      )}
      <NextStateButton
        mutation={deliverMutation}
        args={{ id: order.id, body: { state: 'delivered' } }}
        icon={order.state === 'preparing' ? 'check' : undefined}
        label={t('orders.queue.deliver')}
        successMessage={t('queues.charged', values)}
      />
    </Row>
  );
}

/** @param {{ order: import('../../shared/api').Schemas['MemberOrderRead'] }} props */
export function OrderQueueCard({ order, onCancel }) {
  const isDone = ['delivered', 'cancelled'].includes(order.state);
  return (
    <QueueCard
      entry={order}
      priceCents={getBillableCents(order)}
      badge={buildOrderBadge(order)}
      isDone={isDone}
    >
      <Column>
        <Text>{formatOrderLines(order)}</Text>
        <QuotedNote note={order.note} />
      </Column>
      {!isDone && <OrderActions order={order} onCancel={onCancel} />}
    </QueueCard>
  );
}
