import { HomeScreen } from '../../screens/home/HomeScreen';
import { MEMBER_ROLES } from '../roles';

export const homeRoutes = [
  {
    name: 'Home',
    component: HomeScreen,
    path: '',
    roles: MEMBER_ROLES,
    tab: {
      index: 0,
      labelKey: 'home.title',
      icon: 'home-variant-outline',
      activeIcon: 'home-variant',
    },
  },
];
