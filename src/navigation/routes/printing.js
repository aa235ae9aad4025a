import { usePendingPrintJobCount } from '../../features/queues/hooks';
import { PrintQueueScreen } from '../../screens/printing/PrintQueueScreen';
import { PrintScreen } from '../../screens/printing/PrintScreen';
import { ALL_ROLES, STAFF_ROLES } from '../roles';

export const printingRoutes = [
  { name: 'Print', component: PrintScreen, path: 'print', roles: ALL_ROLES },
  {
    name: 'PrintQueue',
    component: PrintQueueScreen,
    path: 'print-queue',
    roles: STAFF_ROLES,
    tab: {
      index: 2,
      labelKey: 'printing.queue.title',
      icon: 'printer-outline',
      activeIcon: 'printer',
      useBadgeCount: usePendingPrintJobCount,
    },
  },
];
