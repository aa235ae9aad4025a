import { useOpenOrderCount } from '../../features/queues/hooks';
import { AdminItemsScreen } from '../../screens/items/AdminItemsScreen';
import { ItemFormScreen } from '../../screens/items/ItemFormScreen';
import { OrderQueueScreen } from '../../screens/orders/OrderQueueScreen';
import { OrderScreen } from '../../screens/orders/OrderScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../roles';

export const orderRoutes = [
  { name: 'Order', component: OrderScreen, path: 'order', roles: ALL_ROLES },
  { name: 'Orders', component: OrdersScreen, path: 'orders', roles: ALL_ROLES },
  {
    name: 'OrderQueue',
    component: OrderQueueScreen,
    path: 'order-queue',
    roles: STAFF_ROLES,
    tab: {
      index: 1,
      labelKey: 'orders.queue.title',
      icon: 'coffee-outline',
      activeIcon: 'coffee',
      useBadgeCount: useOpenOrderCount,
    },
  },
  { name: 'AdminItems', component: AdminItemsScreen, path: 'admin/items', roles: ADMIN_ROLES },
  { name: 'ItemForm', component: ItemFormScreen, path: 'admin/item', roles: ADMIN_ROLES },
];
