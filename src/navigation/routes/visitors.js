import { VisitorFormScreen } from '../../screens/visitors/VisitorFormScreen';
import { VisitorsScreen } from '../../screens/visitors/VisitorsScreen';
import { ALL_ROLES } from '../roles';

export const visitorRoutes = [
  { name: 'Visitors', component: VisitorsScreen, path: 'visitors', roles: ALL_ROLES },
  { name: 'VisitorForm', component: VisitorFormScreen, path: 'visitors/form', roles: ALL_ROLES },
];
