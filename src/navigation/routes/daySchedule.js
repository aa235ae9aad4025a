import { DayScheduleScreen } from '../../screens/reservations/DayScheduleScreen';
import { STAFF_ROLES } from '../roles';

export const dayScheduleRoutes = [
  { name: 'DaySchedule', component: DayScheduleScreen, path: 'schedule', roles: STAFF_ROLES },
];
