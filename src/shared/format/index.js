export * from './dates';
export * from './money';
export * from './months';
export * from './officeTime';
export * from './options';
export * from './taxId';
export * from './text';
