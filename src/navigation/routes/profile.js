import { PasswordChangeScreen } from '../../screens/profile/PasswordChangeScreen';
import { ProfileFormScreen } from '../../screens/profile/ProfileFormScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ALL_ROLES, MEMBER_ROLES, STAFF_ROLES } from '../roles';

export const profileRoutes = [
  {
    name: 'Profile',
    component: ProfileScreen,
    path: 'profile',
    roles: MEMBER_ROLES,
    tab: { index: 4, labelKey: 'profile.title', icon: 'account-outline', activeIcon: 'account' },
  },
  { name: 'Profile', component: ProfileScreen, path: 'profile', roles: STAFF_ROLES },
  { name: 'ProfileForm', component: ProfileFormScreen, path: 'profile/edit', roles: ALL_ROLES },
  {
    name: 'PasswordChange',
    component: PasswordChangeScreen,
    path: 'profile/password',
    roles: ALL_ROLES,
  },
];
