import { AdminPackagesScreen } from '../../screens/hours/AdminPackagesScreen';
import { HoursScreen } from '../../screens/hours/HoursScreen';
import { PackageFormScreen } from '../../screens/hours/PackageFormScreen';
import { PackageScreen } from '../../screens/hours/PackageScreen';
import { ADMIN_ROLES, ALL_ROLES } from '../roles';

export const hourRoutes = [
  { name: 'Hours', component: HoursScreen, path: 'hours', roles: ALL_ROLES },
  { name: 'Package', component: PackageScreen, path: 'hours/:packageId', roles: ALL_ROLES },
  {
    name: 'AdminPackages',
    component: AdminPackagesScreen,
    path: 'admin/packages',
    roles: ADMIN_ROLES,
  },
  {
    name: 'PackageForm',
    component: PackageFormScreen,
    path: 'admin/packages/form',
    roles: ADMIN_ROLES,
  },
];
