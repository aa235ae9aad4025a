import { NoticeFormScreen } from '../../screens/notices/NoticeFormScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import { STAFF_ROLES } from '../roles';

export const noticeRoutes = [
  {
    name: 'Notices',
    component: NoticesScreen,
    path: 'notices',
    roles: STAFF_ROLES,
    tab: { index: 4, labelKey: 'notices.tab', icon: 'bullhorn-outline', activeIcon: 'bullhorn' },
  },
  { name: 'NoticeForm', component: NoticeFormScreen, path: 'notices/form', roles: STAFF_ROLES },
];
