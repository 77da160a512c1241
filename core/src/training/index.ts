export * from './diagram';
export * from './drill';
export * from './labels';
export * from './plan';
export * from './setup';
