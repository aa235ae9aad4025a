import { CalendarFeedScreen } from '../../screens/reservations/CalendarFeedScreen';
import { ReservationFormScreen } from '../../screens/reservations/ReservationFormScreen';
import { ReservationsScreen } from '../../screens/reservations/ReservationsScreen';
import { RoomBlockFormScreen } from '../../screens/reservations/RoomBlockFormScreen';
import { RoomBlocksScreen } from '../../screens/reservations/RoomBlocksScreen';
import { RoomsScreen } from '../../screens/reservations/RoomsScreen';
import { ALL_ROLES, MEMBER_ROLES, STAFF_ROLES } from '../roles';

export const reservationRoutes = [
  {
    name: 'Rooms',
    component: RoomsScreen,
    path: 'rooms',
    roles: MEMBER_ROLES,
    tab: {
      index: 1,
      labelKey: 'rooms.title',
      icon: 'calendar-clock-outline',
      activeIcon: 'calendar-clock',
    },
  },
  { name: 'Rooms', component: RoomsScreen, path: 'rooms', roles: STAFF_ROLES },
  { name: 'ReservationForm', component: ReservationFormScreen, path: 'book', roles: ALL_ROLES },
  { name: 'Reservations', component: ReservationsScreen, path: 'bookings', roles: ALL_ROLES },
  { name: 'CalendarFeed', component: CalendarFeedScreen, path: 'calendar', roles: ALL_ROLES },
  { name: 'RoomBlocks', component: RoomBlocksScreen, path: 'room-blocks', roles: STAFF_ROLES },
  {
    name: 'RoomBlockForm',
    component: RoomBlockFormScreen,
    path: 'room-blocks/new',
    roles: STAFF_ROLES,
  },
];
