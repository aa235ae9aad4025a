import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ITEM_ICONS } from '../../features/items/itemIcons';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useOrderPages } from '../../features/orders/api';
import { CancelOrderSheet } from '../../features/orders/CancelOrderSheet';
import { OrderCard } from '../../features/orders/OrderCard';
import { formatDayHeading } from '../../shared/format';
import { useOfficeToday } from '../../shared/state/clock';
import { useCurrentMember } from '../../shared/state/session';
import { LinkButton, QueryList, Screen } from '../../shared/ui';

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useOfficeToday();
  const { memberId, params, subtitle } = useTargetMember();
  const [orderToCancel, setOrderToCancel] = useState(null);
  const currentMember = useCurrentMember();
  const query = useOrderPages({ memberId: memberId ?? currentMember.id });
  const openCatalogue = () => navigation.popTo('Order', params);

  function repeatOrder({ lines }) {
    const quantities = Object.fromEntries(lines.map(({ itemId, qty }) => [itemId, qty]));
    navigation.navigate('Order', { ...params, quantities });
  }

  return (
    <Screen
      title={t('orders.history.title')}
      subtitle={subtitle}
      query={query}
      actions={<LinkButton label={t('orders.history.create')} onPress={openCatalogue} />}
    >
      <QueryList
        query={query}
        isCard={() => true}
        getSectionTitle={(order) => formatDayHeading(order.createdAt, today)}
        renderItem={(order) => (
          <OrderCard
            order={order}
            onCancel={() => setOrderToCancel(order)}
            onRepeat={() => repeatOrder(order)}
          />
        )}
        empty={{
          ...ITEM_ICONS.coffee,
          title: t('orders.history.emptyTitle'),
          message: t('orders.history.emptyMessage'),
          action: { label: t('orders.history.emptyAction'), onPress: openCatalogue },
        }}
        errorTitle={t('orders.error')}
      />
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(null)} />
      )}
    </Screen>
  );
}
