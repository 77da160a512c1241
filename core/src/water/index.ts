export * from './amount';
export * from './schema';
