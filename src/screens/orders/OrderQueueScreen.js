import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ITEM_ICONS } from '../../features/items/itemIcons';
import { useOrderPages } from '../../features/orders/api';
import { CancelOrderSheet } from '../../features/orders/CancelOrderSheet';
import { OrderQueueCard } from '../../features/orders/OrderQueueCard';
import { useOpenOrderCount } from '../../features/queues/hooks';
import { QueueScreen } from '../../features/queues/QueueScreen';

export function OrderQueueScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('pending');
  const [orderToCancel, setOrderToCancel] = useState(null);
  const openOrderCount = useOpenOrderCount();
  const query = useOrderPages({ view });
  return (
    <QueueScreen
      title={t('orders.queue.title')}
      counts={{ pending: openOrderCount, done_today: null }}
      view={view}
      onViewChange={setView}
      query={query}
      renderItem={(order) => (
        <OrderQueueCard key={order.id} order={order} onCancel={() => setOrderToCancel(order)} />
      )}
      empty={{
        ...ITEM_ICONS.coffee,
        title: t(`orders.queue.empty.${view}.title`),
        message: t(`orders.queue.empty.${view}.message`),
      }}
      errorTitle={t('orders.error')}
    >
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(null)} />
      )}
    </QueueScreen>
  );
}
