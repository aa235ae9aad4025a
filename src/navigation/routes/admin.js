import { AdminScreen } from '../../screens/admin/AdminScreen';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { ReportsScreen } from '../../screens/admin/ReportsScreen';
import { ADMIN_ROLES } from '../roles';

export const adminRoutes = [
  { name: 'Admin', component: AdminScreen, path: 'admin', roles: ADMIN_ROLES },
  { name: 'Reports', component: ReportsScreen, path: 'admin/reports', roles: ADMIN_ROLES },
  { name: 'AuditLog', component: AuditLogScreen, path: 'admin/audit-log', roles: ADMIN_ROLES },
];
