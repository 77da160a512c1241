export * from './completion';
export * from './diagram';
export * from './drill';
export * from './drillTimer';
export * from './labels';
export * from './plan';
export * from './requests';
export * from './setup';
