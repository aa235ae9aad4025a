import { ProfileFormScreen } from '../../screens/profile/ProfileFormScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ALL_ROLES } from '../roles';

export const profileRoutes = [
  {
    name: 'Profile',
    component: ProfileScreen,
    path: 'profile',
    roles: ALL_ROLES,
    tab: { index: 9, labelKey: 'profile.title', icon: 'account-outline', activeIcon: 'account' },
  },
  { name: 'ProfileForm', component: ProfileFormScreen, path: 'profile/edit', roles: ALL_ROLES },
];
