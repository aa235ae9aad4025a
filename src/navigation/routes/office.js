import { AdminRoomsScreen } from '../../screens/office/AdminRoomsScreen';
import { AffectedReservationsScreen } from '../../screens/office/AffectedReservationsScreen';
import { OfficeFormScreen } from '../../screens/office/OfficeFormScreen';
import { OfficeSettingsScreen } from '../../screens/office/OfficeSettingsScreen';
import { RoomFormScreen } from '../../screens/office/RoomFormScreen';
import { RoomReservationsScreen } from '../../screens/office/RoomReservationsScreen';
import { ADMIN_ROLES } from '../roles';

export const officeRoutes = [
  { name: 'AdminRooms', component: AdminRoomsScreen, path: 'admin/rooms' },
  { name: 'RoomForm', component: RoomFormScreen, path: 'admin/room' },
  {
    name: 'RoomReservations',
    component: RoomReservationsScreen,
    path: 'admin/rooms/:roomId/bookings',
  },
  { name: 'OfficeSettings', component: OfficeSettingsScreen, path: 'admin/office' },
  { name: 'OfficeForm', component: OfficeFormScreen, path: 'admin/office/edit' },
  {
    name: 'AffectedReservations',
    component: AffectedReservationsScreen,
    path: 'admin/office/bookings',
  },
].map((route) => ({ ...route, roles: ADMIN_ROLES }));
