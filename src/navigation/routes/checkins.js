import { usePendingSessionCount } from '../../features/checkins/hooks';
import { AttendanceScreen } from '../../screens/checkins/AttendanceScreen';
import { CheckInHistoryScreen } from '../../screens/checkins/CheckInHistoryScreen';
import { CheckInScreen } from '../../screens/checkins/CheckInScreen';
import { SessionCorrectionScreen } from '../../screens/checkins/SessionCorrectionScreen';
import { SessionReviewScreen } from '../../screens/checkins/SessionReviewScreen';
import { ADMIN_ROLES, ALL_ROLES, MEMBER_ROLES, STAFF_ROLES } from '../roles';

export const checkInRoutes = [
  { name: 'CheckIn', component: CheckInScreen, path: 'check-in', roles: MEMBER_ROLES },
  {
    name: 'CheckInHistory',
    component: CheckInHistoryScreen,
    path: 'check-in/history',
    roles: ALL_ROLES,
  },
  {
    name: 'CheckIns',
    component: AttendanceScreen,
    path: 'check-ins',
    roles: STAFF_ROLES,
    tab: {
      index: 3,
      labelKey: 'checkins.staff.title',
      icon: 'account-check-outline',
      activeIcon: 'account-check',
      useBadgeCount: usePendingSessionCount,
    },
  },
  {
    name: 'SessionReview',
    component: SessionReviewScreen,
    path: 'admin/check-outs',
    roles: ADMIN_ROLES,
  },
  {
    name: 'SessionCorrection',
    component: SessionCorrectionScreen,
    path: 'check-ins/:sessionId/correct',
    roles: STAFF_ROLES,
  },
];
