import { useUnreadCount } from '../../features/alerts/useUnreadCount';
import { AlertsScreen } from '../../screens/frontDesk/AlertsScreen';
import { LogScreen } from '../../screens/frontDesk/LogScreen';
import { MessagesScreen } from '../../screens/frontDesk/MessagesScreen';
import { ALL_ROLES, MEMBER_ROLES, STAFF_ROLES } from '../roles';

export const frontDeskRoutes = [
  {
    name: 'Alerts',
    component: AlertsScreen,
    path: 'alerts',
    roles: MEMBER_ROLES,
    tab: {
      index: 2,
      labelKey: 'alerts.title',
      icon: 'bell-outline',
      activeIcon: 'bell',
      useBadgeCount: useUnreadCount,
    },
  },
  {
    name: 'Log',
    component: LogScreen,
    path: 'log',
    roles: STAFF_ROLES,
    tab: {
      index: 0,
      labelKey: 'reception.tab',
      icon: 'pencil-plus-outline',
      activeIcon: 'pencil-plus',
    },
  },
  { name: 'Messages', component: MessagesScreen, path: 'messages', roles: ALL_ROLES },
];
