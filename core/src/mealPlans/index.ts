export * from './amounts';
export * from './labels';
export * from './requests';
export * from './schema';
export * from './setup';
export * from './shopping';
