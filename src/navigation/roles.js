export const SIGNED_OUT = 'signedOut';
export const MEMBER_ROLES = ['member'];
export const STAFF_ROLES = ['staff', 'admin'];
export const ADMIN_ROLES = ['admin'];
export const ALL_ROLES = [...MEMBER_ROLES, ...STAFF_ROLES];
