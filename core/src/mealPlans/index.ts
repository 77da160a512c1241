export * from './amounts';
export * from './labels';
export * from './schema';
export * from './setup';
export * from './shopping';
