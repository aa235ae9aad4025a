// Each export lists one area's routes: { name, component, path, roles, tab }. `path` is the deep
// link. `tab` ({ index, labelKey, icon, activeIcon, useBadgeCount }) puts a route in the tab bar.
export { accountRoutes } from './accounts';
export { adminRoutes } from './admin';
export { authRoutes } from './auth';
export { billingRoutes } from './billing';
export { checkInRoutes } from './checkins';
export { dayScheduleRoutes } from './daySchedule';
export { frontDeskRoutes } from './frontDesk';
export { homeRoutes } from './home';
export { hourRoutes } from './hours';
export { noticeRoutes } from './notices';
export { officeRoutes } from './office';
export { orderRoutes } from './orders';
export { printingRoutes } from './printing';
export { privacyRoutes } from './privacy';
export { profileRoutes } from './profile';
export { reservationRoutes } from './reservations';
export { staffRoutes } from './staff';
export { visitorRoutes } from './visitors';
