import { DeletionRequestsScreen } from '../../screens/privacy/DeletionRequestsScreen';
import { MemberDeletionScreen } from '../../screens/privacy/MemberDeletionScreen';
import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import { ADMIN_ROLES, ALL_ROLES } from '../roles';

export const privacyRoutes = [
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy', roles: ALL_ROLES },
  {
    name: 'DeletionRequests',
    component: DeletionRequestsScreen,
    path: 'admin/deletions',
    roles: ADMIN_ROLES,
  },
  {
    name: 'MemberDeletion',
    component: MemberDeletionScreen,
    path: 'admin/deletions/:memberId',
    roles: ADMIN_ROLES,
  },
];
