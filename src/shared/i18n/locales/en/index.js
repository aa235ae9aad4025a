export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as home } from './home.json';
export { default as members } from './members.json';
export { default as profile } from './profile.json';
export { default as push } from './push.json';
export { default as reservations } from './reservations.json';
export { default as rooms } from './rooms.json';
