export * from './dates';
export * from './money';
export * from './officeTime';
export * from './options';
export * from './text';
