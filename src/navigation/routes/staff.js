import { MemberScreen } from '../../screens/staff/MemberScreen';
import { MemberSearchScreen } from '../../screens/staff/MemberSearchScreen';
import { STAFF_ROLES } from '../roles';

export const staffRoutes = [
  { name: 'MemberSearch', component: MemberSearchScreen, path: 'members', roles: STAFF_ROLES },
  { name: 'Member', component: MemberScreen, path: 'members/:memberId', roles: STAFF_ROLES },
];
