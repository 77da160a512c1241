export * from './proAccess';
export * from './schema';
