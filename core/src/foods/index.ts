export * from './diet';
export * from './schema';
