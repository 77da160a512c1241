export * from './dates';
export * from './errors';
export * from './limits';
export * from './numbers';
export * from './schemas';
